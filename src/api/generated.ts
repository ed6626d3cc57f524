import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
      query: () => ({url: `/health`}),
    }),
    checkReadiness: build.query<
      CheckReadinessApiResponse,
      CheckReadinessApiArg
    >({
      query: () => ({url: `/ready`}),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: queryArg => ({
        url: `/auth/code`,
        method: 'POST',
        body: queryArg.codeRequest,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: queryArg => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.codeVerification,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({url: `/auth/sign-out`, method: 'POST'}),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({url: `/me`}),
    }),
    deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
      query: () => ({url: `/me`, method: 'DELETE'}),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: queryArg => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.userUpdate,
      }),
    }),
    listBatches: build.query<ListBatchesApiResponse, ListBatchesApiArg>({
      query: queryArg => ({
        url: `/batches`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getBatch: build.query<GetBatchApiResponse, GetBatchApiArg>({
      query: queryArg => ({url: `/batches/${queryArg.batchId}`}),
    }),
    saveBatch: build.mutation<SaveBatchApiResponse, SaveBatchApiArg>({
      query: queryArg => ({
        url: `/batches/${queryArg.batchId}`,
        method: 'PUT',
        body: queryArg.batchUpdate,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listCards: build.query<ListCardsApiResponse, ListCardsApiArg>({
      query: queryArg => ({
        url: `/cards`,
        params: {
          q: queryArg.q,
          tab: queryArg.tab,
          batchId: queryArg.batchId,
          sort: queryArg.sort,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    lookUpCards: build.mutation<LookUpCardsApiResponse, LookUpCardsApiArg>({
      query: queryArg => ({
        url: `/cards/lookup`,
        method: 'POST',
        body: queryArg.cardLookup,
      }),
    }),
    getInventorySummary: build.query<
      GetInventorySummaryApiResponse,
      GetInventorySummaryApiArg
    >({
      query: queryArg => ({
        url: `/cards/summary`,
        params: {
          q: queryArg.q,
        },
      }),
    }),
    getCard: build.query<GetCardApiResponse, GetCardApiArg>({
      query: queryArg => ({url: `/cards/${queryArg.cardId}`}),
    }),
    createCard: build.mutation<CreateCardApiResponse, CreateCardApiArg>({
      query: queryArg => ({
        url: `/cards/${queryArg.cardId}`,
        method: 'PUT',
        body: queryArg.cardCreation,
      }),
    }),
    deleteCard: build.mutation<DeleteCardApiResponse, DeleteCardApiArg>({
      query: queryArg => ({
        url: `/cards/${queryArg.cardId}`,
        method: 'DELETE',
        params: {
          draftOnly: queryArg.draftOnly,
        },
      }),
    }),
    editCard: build.mutation<EditCardApiResponse, EditCardApiArg>({
      query: queryArg => ({
        url: `/cards/${queryArg.cardId}`,
        method: 'PATCH',
        body: queryArg.cardEdit,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    uploadCardImage: build.mutation<
      UploadCardImageApiResponse,
      UploadCardImageApiArg
    >({
      query: queryArg => ({
        url: `/cards/${queryArg.cardId}/images/${queryArg.side}`,
        method: 'PUT',
        body: queryArg.imageUpload,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    identifyCard: build.mutation<IdentifyCardApiResponse, IdentifyCardApiArg>({
      query: queryArg => ({
        url: `/cards/${queryArg.cardId}/identify`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getImage: build.query<GetImageApiResponse, GetImageApiArg>({
      query: queryArg => ({
        url: `/images/${queryArg.userId}/${queryArg.cardId}/${queryArg.fileName}`,
        params: {
          expires: queryArg.expires,
          signature: queryArg.signature,
        },
      }),
    }),
    listSuggestions: build.query<
      ListSuggestionsApiResponse,
      ListSuggestionsApiArg
    >({
      query: queryArg => ({
        url: `/catalog/suggestions`,
        params: {
          field: queryArg.field,
          q: queryArg.q,
        },
      }),
    }),
    getComps: build.query<GetCompsApiResponse, GetCompsApiArg>({
      query: queryArg => ({
        url: `/comps`,
        params: {
          cardId: queryArg.cardId,
        },
      }),
    }),
    saveCompChoice: build.mutation<
      SaveCompChoiceApiResponse,
      SaveCompChoiceApiArg
    >({
      query: queryArg => ({
        url: `/comps/${queryArg.saleId}/choice`,
        method: 'PUT',
        body: queryArg.compChoiceUpdate,
      }),
    }),
    deleteAddedSale: build.mutation<
      DeleteAddedSaleApiResponse,
      DeleteAddedSaleApiArg
    >({
      query: queryArg => ({
        url: `/comps/${queryArg.saleId}`,
        method: 'DELETE',
      }),
    }),
    getGradeComparison: build.query<
      GetGradeComparisonApiResponse,
      GetGradeComparisonApiArg
    >({
      query: queryArg => ({
        url: `/grade-comparison`,
        params: {
          cardId: queryArg.cardId,
          gradingFeeCents: queryArg.gradingFeeCents,
          gradingShippingCents: queryArg.gradingShippingCents,
        },
      }),
    }),
    getNetEstimate: build.query<
      GetNetEstimateApiResponse,
      GetNetEstimateApiArg
    >({
      query: queryArg => ({
        url: `/net-estimate`,
        params: {
          priceCents: queryArg.priceCents,
          shippingMethod: queryArg.shippingMethod,
          format: queryArg.format,
          promoteRate: queryArg.promoteRate,
          isGraded: queryArg.isGraded,
        },
      }),
    }),
    calculateBulkPrices: build.mutation<
      CalculateBulkPricesApiResponse,
      CalculateBulkPricesApiArg
    >({
      query: queryArg => ({
        url: `/bulk-prices`,
        method: 'POST',
        body: queryArg.bulkPriceRequest,
      }),
    }),
    previewSaleImport: build.mutation<
      PreviewSaleImportApiResponse,
      PreviewSaleImportApiArg
    >({
      query: queryArg => ({
        url: `/sale-imports/preview`,
        method: 'POST',
        body: queryArg.saleImportRequest,
      }),
    }),
    listSaleImports: build.query<
      ListSaleImportsApiResponse,
      ListSaleImportsApiArg
    >({
      query: queryArg => ({
        url: `/sale-imports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    saveSaleImport: build.mutation<
      SaveSaleImportApiResponse,
      SaveSaleImportApiArg
    >({
      query: queryArg => ({
        url: `/sale-imports`,
        method: 'POST',
        body: queryArg.saleImportRequest,
      }),
    }),
    deleteSaleImport: build.mutation<
      DeleteSaleImportApiResponse,
      DeleteSaleImportApiArg
    >({
      query: queryArg => ({
        url: `/sale-imports/${queryArg.importId}`,
        method: 'DELETE',
      }),
    }),
    getMarketplaceConnection: build.query<
      GetMarketplaceConnectionApiResponse,
      GetMarketplaceConnectionApiArg
    >({
      query: () => ({url: `/marketplace/connection`}),
    }),
    completeMarketplaceAuthorization: build.mutation<
      CompleteMarketplaceAuthorizationApiResponse,
      CompleteMarketplaceAuthorizationApiArg
    >({
      query: queryArg => ({
        url: `/marketplace/connection`,
        method: 'POST',
        body: queryArg.authorizationResult,
      }),
    }),
    disconnectMarketplace: build.mutation<
      DisconnectMarketplaceApiResponse,
      DisconnectMarketplaceApiArg
    >({
      query: () => ({url: `/marketplace/connection`, method: 'DELETE'}),
    }),
    startMarketplaceAuthorization: build.mutation<
      StartMarketplaceAuthorizationApiResponse,
      StartMarketplaceAuthorizationApiArg
    >({
      query: () => ({url: `/marketplace/authorizations`, method: 'POST'}),
    }),
    retryMarketplaceSetup: build.mutation<
      RetryMarketplaceSetupApiResponse,
      RetryMarketplaceSetupApiArg
    >({
      query: () => ({url: `/marketplace/setup`, method: 'POST'}),
    }),
    listMarketplacePolicies: build.query<
      ListMarketplacePoliciesApiResponse,
      ListMarketplacePoliciesApiArg
    >({
      query: queryArg => ({url: `/marketplace/policies/${queryArg.slot}`}),
    }),
    chooseMarketplacePolicy: build.mutation<
      ChooseMarketplacePolicyApiResponse,
      ChooseMarketplacePolicyApiArg
    >({
      query: queryArg => ({
        url: `/marketplace/policies/${queryArg.slot}`,
        method: 'PUT',
        body: queryArg.policyChoice,
      }),
    }),
    previewPublish: build.mutation<
      PreviewPublishApiResponse,
      PreviewPublishApiArg
    >({
      query: queryArg => ({
        url: `/listings/preview`,
        method: 'POST',
        body: queryArg.publishSelection,
      }),
    }),
    publishCards: build.mutation<PublishCardsApiResponse, PublishCardsApiArg>({
      query: queryArg => ({
        url: `/listings/publish`,
        method: 'POST',
        body: queryArg.publishRequest,
      }),
    }),
    getPublishProgress: build.query<
      GetPublishProgressApiResponse,
      GetPublishProgressApiArg
    >({
      query: () => ({url: `/listings/progress`}),
    }),
    dismissPublishResults: build.mutation<
      DismissPublishResultsApiResponse,
      DismissPublishResultsApiArg
    >({
      query: () => ({url: `/listings/progress`, method: 'DELETE'}),
    }),
    stopPublishing: build.mutation<
      StopPublishingApiResponse,
      StopPublishingApiArg
    >({
      query: () => ({url: `/listings/stop`, method: 'POST'}),
    }),
    reopenCards: build.mutation<ReopenCardsApiResponse, ReopenCardsApiArg>({
      query: queryArg => ({
        url: `/listings/reopen`,
        method: 'POST',
        body: queryArg.publishSelection,
      }),
    }),
    previewMarkdown: build.mutation<
      PreviewMarkdownApiResponse,
      PreviewMarkdownApiArg
    >({
      query: queryArg => ({
        url: `/listings/markdown/preview`,
        method: 'POST',
        body: queryArg.markdownRule,
      }),
    }),
    reviseListings: build.mutation<
      ReviseListingsApiResponse,
      ReviseListingsApiArg
    >({
      query: queryArg => ({
        url: `/listings/revise`,
        method: 'POST',
        body: queryArg.bulkRevision,
      }),
    }),
    endListings: build.mutation<EndListingsApiResponse, EndListingsApiArg>({
      query: queryArg => ({
        url: `/listings/end`,
        method: 'POST',
        body: queryArg.bulkSelection,
      }),
    }),
    endAllListings: build.mutation<
      EndAllListingsApiResponse,
      EndAllListingsApiArg
    >({
      query: () => ({url: `/listings/end-all`, method: 'POST'}),
    }),
    getListing: build.query<GetListingApiResponse, GetListingApiArg>({
      query: queryArg => ({url: `/cards/${queryArg.cardId}/listing`}),
    }),
    reviseListing: build.mutation<
      ReviseListingApiResponse,
      ReviseListingApiArg
    >({
      query: queryArg => ({
        url: `/cards/${queryArg.cardId}/listing`,
        method: 'PATCH',
        body: queryArg.listingEdit,
      }),
    }),
    promoteListing: build.mutation<
      PromoteListingApiResponse,
      PromoteListingApiArg
    >({
      query: queryArg => ({
        url: `/cards/${queryArg.cardId}/listing/promote`,
        method: 'POST',
        body: queryArg.listingPromotion,
      }),
    }),
    endListing: build.mutation<EndListingApiResponse, EndListingApiArg>({
      query: queryArg => ({
        url: `/cards/${queryArg.cardId}/listing/end`,
        method: 'POST',
      }),
    }),
    forgetListing: build.mutation<
      ForgetListingApiResponse,
      ForgetListingApiArg
    >({
      query: queryArg => ({
        url: `/cards/${queryArg.cardId}/listing/forget`,
        method: 'POST',
      }),
    }),
    syncSales: build.mutation<SyncSalesApiResponse, SyncSalesApiArg>({
      query: () => ({url: `/sales/sync`, method: 'POST'}),
    }),
    listSales: build.query<ListSalesApiResponse, ListSalesApiArg>({
      query: queryArg => ({
        url: `/sales`,
        params: {
          cardId: queryArg.cardId,
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
          isPending: queryArg.isPending,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listOrdersToShip: build.query<
      ListOrdersToShipApiResponse,
      ListOrdersToShipApiArg
    >({
      query: () => ({url: `/sales/to-ship`}),
    }),
    getExportSummary: build.query<
      GetExportSummaryApiResponse,
      GetExportSummaryApiArg
    >({
      query: queryArg => ({
        url: `/sales/export/summary`,
        params: {
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
        },
      }),
    }),
    exportSales: build.query<ExportSalesApiResponse, ExportSalesApiArg>({
      query: queryArg => ({
        url: `/sales/export`,
        params: {
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
        },
      }),
    }),
    getSale: build.query<GetSaleApiResponse, GetSaleApiArg>({
      query: queryArg => ({url: `/sales/${queryArg.saleId}`}),
    }),
    setSalePostage: build.mutation<
      SetSalePostageApiResponse,
      SetSalePostageApiArg
    >({
      query: queryArg => ({
        url: `/sales/${queryArg.saleId}/postage`,
        method: 'PUT',
        body: queryArg.postageUpdate,
      }),
    }),
    getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
      query: queryArg => ({
        url: `/dashboard`,
        params: {
          period: queryArg.period,
          date: queryArg.date,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as generatedApi};
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type CheckReadinessApiResponse = unknown;
export type CheckReadinessApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 OK */ SessionResponse;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetMeApiResponse = /** status 200 OK */ User;
export type GetMeApiArg = void;
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 OK */ User;
export type UpdateMeApiArg = {
  userUpdate: UserUpdate;
};
export type ListBatchesApiResponse = /** status 200 OK */ BatchPage;
export type ListBatchesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetBatchApiResponse = /** status 200 OK */ Batch2;
export type GetBatchApiArg = {
  batchId: string;
};
export type SaveBatchApiResponse = /** status 200 OK */ Batch2;
export type SaveBatchApiArg = {
  /** For a day, a request with the same key changes nothing and gives the resource as it then is. */
  'Idempotency-Key'?: string;
  batchId: string;
  batchUpdate: BatchUpdate;
};
export type ListCardsApiResponse = /** status 200 OK */ CardPageRead;
export type ListCardsApiArg = {
  q?: string;
  tab?: InventoryTab | null;
  batchId?: string | null;
  sort?: CardSort;
  cursor?: string | null;
  limit?: number;
};
export type LookUpCardsApiResponse = /** status 200 OK */ CardListRead;
export type LookUpCardsApiArg = {
  cardLookup: CardLookup;
};
export type GetInventorySummaryApiResponse =
  /** status 200 OK */ InventorySummary;
export type GetInventorySummaryApiArg = {
  q?: string;
};
export type GetCardApiResponse = /** status 200 OK */ CardRead2;
export type GetCardApiArg = {
  cardId: string;
};
export type CreateCardApiResponse = /** status 200 OK */ CardRead2;
export type CreateCardApiArg = {
  cardId: string;
  cardCreation: CardCreation;
};
export type DeleteCardApiResponse = unknown;
export type DeleteCardApiArg = {
  cardId: string;
  /** Refuse a published card with 409. */
  draftOnly?: boolean;
};
export type EditCardApiResponse = /** status 200 OK */ CardRead2;
export type EditCardApiArg = {
  /** For a day, a request with the same key changes nothing and gives the resource as it then is. */
  'Idempotency-Key'?: string;
  cardId: string;
  cardEdit: CardEdit;
};
export type UploadCardImageApiResponse = /** status 200 OK */ CardRead2;
export type UploadCardImageApiArg = {
  /** For a day, a request with the same key changes nothing and gives the resource as it then is. */
  'Idempotency-Key'?: string;
  cardId: string;
  side: ImageSide;
  imageUpload: ImageUpload;
};
export type IdentifyCardApiResponse = /** status 202 Accepted */ CardRead2;
export type IdentifyCardApiArg = {
  /** For a day, a request with the same key changes nothing and gives the resource as it then is. */
  'Idempotency-Key'?: string;
  cardId: string;
};
export type GetImageApiResponse = /** status 200 OK */ Blob;
export type GetImageApiArg = {
  userId: string;
  cardId: string;
  fileName: string;
  expires: number;
  signature: string;
};
export type ListSuggestionsApiResponse = /** status 200 OK */ SuggestionList;
export type ListSuggestionsApiArg = {
  field: SuggestionField;
  /** What the seller has typed so far. */
  q?: string;
};
export type GetCompsApiResponse = /** status 200 OK */ CardComps;
export type GetCompsApiArg = {
  cardId: string;
};
export type SaveCompChoiceApiResponse = /** status 200 OK */ CardComps;
export type SaveCompChoiceApiArg = {
  saleId: string;
  compChoiceUpdate: CompChoiceUpdate;
};
export type DeleteAddedSaleApiResponse = unknown;
export type DeleteAddedSaleApiArg = {
  saleId: string;
};
export type GetGradeComparisonApiResponse =
  /** status 200 OK */ GradeComparison;
export type GetGradeComparisonApiArg = {
  cardId: string;
  gradingFeeCents?: number | null;
  gradingShippingCents?: number | null;
};
export type GetNetEstimateApiResponse =
  /** status 200 OK */ NetEstimateResponse;
export type GetNetEstimateApiArg = {
  priceCents: number;
  shippingMethod: ShippingMethod;
  format?: ListingFormat;
  promoteRate?: number | null;
  isGraded?: boolean;
};
export type CalculateBulkPricesApiResponse = /** status 200 OK */ BulkPrices;
export type CalculateBulkPricesApiArg = {
  bulkPriceRequest: BulkPriceRequest;
};
export type PreviewSaleImportApiResponse =
  /** status 200 OK */ SaleImportPreview;
export type PreviewSaleImportApiArg = {
  saleImportRequest: SaleImportRequest;
};
export type ListSaleImportsApiResponse = /** status 200 OK */ SaleImportPage;
export type ListSaleImportsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type SaveSaleImportApiResponse = /** status 200 OK */ SaleImportResult;
export type SaveSaleImportApiArg = {
  saleImportRequest: SaleImportRequest;
};
export type DeleteSaleImportApiResponse = unknown;
export type DeleteSaleImportApiArg = {
  importId: string;
};
export type GetMarketplaceConnectionApiResponse =
  /** status 200 OK */ MarketplaceConnection;
export type GetMarketplaceConnectionApiArg = void;
export type CompleteMarketplaceAuthorizationApiResponse =
  /** status 200 OK */ MarketplaceConnection;
export type CompleteMarketplaceAuthorizationApiArg = {
  authorizationResult: AuthorizationResult;
};
export type DisconnectMarketplaceApiResponse =
  /** status 200 OK */ MarketplaceConnection;
export type DisconnectMarketplaceApiArg = void;
export type StartMarketplaceAuthorizationApiResponse =
  /** status 200 OK */ AuthorizationResponse;
export type StartMarketplaceAuthorizationApiArg = void;
export type RetryMarketplaceSetupApiResponse =
  /** status 200 OK */ MarketplaceConnection;
export type RetryMarketplaceSetupApiArg = void;
export type ListMarketplacePoliciesApiResponse =
  /** status 200 OK */ PolicyOptionsResponse;
export type ListMarketplacePoliciesApiArg = {
  slot: PolicySlot;
};
export type ChooseMarketplacePolicyApiResponse =
  /** status 200 OK */ MarketplaceConnection;
export type ChooseMarketplacePolicyApiArg = {
  slot: PolicySlot;
  policyChoice: PolicyChoice;
};
export type PreviewPublishApiResponse = /** status 200 OK */ PublishPreviewRead;
export type PreviewPublishApiArg = {
  publishSelection: PublishSelection;
};
export type PublishCardsApiResponse =
  /** status 202 Accepted */ PublishProgress;
export type PublishCardsApiArg = {
  publishRequest: PublishRequest;
};
export type GetPublishProgressApiResponse =
  /** status 200 OK */ PublishProgress;
export type GetPublishProgressApiArg = void;
export type DismissPublishResultsApiResponse = unknown;
export type DismissPublishResultsApiArg = void;
export type StopPublishingApiResponse = /** status 200 OK */ PublishProgress;
export type StopPublishingApiArg = void;
export type ReopenCardsApiResponse = /** status 200 OK */ BulkResult;
export type ReopenCardsApiArg = {
  publishSelection: PublishSelection;
};
export type PreviewMarkdownApiResponse = /** status 200 OK */ MarkdownPreview;
export type PreviewMarkdownApiArg = {
  markdownRule: MarkdownRule;
};
export type ReviseListingsApiResponse = /** status 202 Accepted */ BulkResult;
export type ReviseListingsApiArg = {
  bulkRevision: BulkRevision;
};
export type EndListingsApiResponse = /** status 202 Accepted */ BulkResult;
export type EndListingsApiArg = {
  bulkSelection: BulkSelection;
};
export type EndAllListingsApiResponse = /** status 202 Accepted */ BulkResult;
export type EndAllListingsApiArg = void;
export type GetListingApiResponse = /** status 200 OK */ ListingDetail;
export type GetListingApiArg = {
  cardId: string;
};
export type ReviseListingApiResponse = /** status 200 OK */ CardRead2;
export type ReviseListingApiArg = {
  cardId: string;
  listingEdit: ListingEdit;
};
export type PromoteListingApiResponse = /** status 200 OK */ CardRead2;
export type PromoteListingApiArg = {
  cardId: string;
  listingPromotion: ListingPromotion;
};
export type EndListingApiResponse = /** status 200 OK */ CardRead2;
export type EndListingApiArg = {
  cardId: string;
};
export type ForgetListingApiResponse = /** status 200 OK */ CardRead2;
export type ForgetListingApiArg = {
  cardId: string;
};
export type SyncSalesApiResponse = /** status 200 OK */ SyncResult;
export type SyncSalesApiArg = void;
export type ListSalesApiResponse = /** status 200 OK */ SalePage;
export type ListSalesApiArg = {
  cardId?: string | null;
  startDate?: string | null;
  /** Inclusive. */
  endDate?: string | null;
  isPending?: boolean | null;
  cursor?: string | null;
  limit?: number;
};
export type ListOrdersToShipApiResponse = /** status 200 OK */ OrdersToShip;
export type ListOrdersToShipApiArg = void;
export type GetExportSummaryApiResponse = /** status 200 OK */ ExportSummary;
export type GetExportSummaryApiArg = {
  startDate: string;
  /** Inclusive. */
  endDate: string;
};
export type ExportSalesApiResponse = /** status 200 OK */ string;
export type ExportSalesApiArg = {
  startDate: string;
  /** Inclusive. */
  endDate: string;
};
export type GetSaleApiResponse = /** status 200 OK */ SaleDetail;
export type GetSaleApiArg = {
  saleId: string;
};
export type SetSalePostageApiResponse = /** status 200 OK */ SaleDetail;
export type SetSalePostageApiArg = {
  saleId: string;
  postageUpdate: PostageUpdate;
};
export type GetDashboardApiResponse = /** status 200 OK */ Dashboard;
export type GetDashboardApiArg = {
  period?: Period;
  /** Any day in it; today by default. */
  date?: string | null;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  };
};
export type CodeRequest = {
  email: string;
};
export type SessionResponse = {
  token: string;
  userId: string;
};
export type CodeVerification = {
  email: string;
  code: string;
  /** The phone's IANA time zone, for a new account. */
  timeZone?: string;
};
export type ListingFormat = 'auction' | 'fixed';
export type PolicyIds = {
  fulfillmentEnvelope: string | null;
  fulfillmentGround: string | null;
  payment: string | null;
  return: string | null;
};
export type User = {
  id: string;
  email: string;
  createdAt: string;
  timeZone: string;
  postalCode: string | null;
  envelopeThresholdCents: number;
  envelopeChargeCents: number;
  groundChargeCents: number;
  additionalCardChargeCents: number;
  handlingDays: number;
  defaultFormat: ListingFormat;
  defaultPromoteRate: number;
  gradingFeeCents: number;
  gradingShippingCents: number;
  marketplaceConnected: boolean;
  policyIds: PolicyIds;
};
export type UserUpdate = {
  timeZone?: string;
  postalCode?: string;
  envelopeThresholdCents?: number;
  envelopeChargeCents?: number;
  groundChargeCents?: number;
  additionalCardChargeCents?: number;
  handlingDays?: number;
  defaultFormat?: ListingFormat;
  defaultPromoteRate?: number;
  gradingFeeCents?: number;
  gradingShippingCents?: number;
};
export type Batch = {
  id: string;
  userId: string;
  createdAt: string;
  status: 'capturing' | 'processing' | 'reviewed';
  storageLabel: string;
  cardCount: number;
  unreviewedCount: number;
  readyCount: number;
  nextScanIndex: number;
  valueCents: number;
  thumbnailUrls: string[];
};
export type BatchPage = {
  batches: Batch[];
  nextCursor: string | null;
};
export type Batch2 = {
  id: string;
  userId: string;
  createdAt: string;
  status: 'capturing' | 'processing' | 'reviewed';
  storageLabel: string;
  cardCount: number;
  unreviewedCount: number;
  readyCount: number;
  nextScanIndex: number;
  valueCents: number;
  thumbnailUrls: string[];
};
export type BatchUpdate = {
  storageLabel?: string;
  isClosed?: boolean;
};
export type CardStatus =
  | 'scanning'
  | 'identified'
  | 'needs_review'
  | 'ready'
  | 'publishing'
  | 'listed'
  | 'failed'
  | 'sold'
  | 'ended';
export type InventoryTab = 'draft' | 'ready' | 'listed' | 'sold' | 'ended';
export type Sport =
  | 'baseball'
  | 'basketball'
  | 'football'
  | 'hockey'
  | 'soccer'
  | 'racing'
  | 'wrestling'
  | 'mma'
  | 'boxing'
  | 'golf'
  | 'tennis';
export type GradingCompany = 'PSA' | 'BGS' | 'SGC' | 'CGC';
export type Condition =
  | 'mint'
  | 'near_mint'
  | 'excellent'
  | 'very_good'
  | 'poor';
export type FieldReading = {
  confidence: number;
  alternatives: string[];
};
export type IdentificationDetails = {
  /** Keyed by the card's JSON field name, such as `cardNumber`. */
  fields: {
    [key: string]: FieldReading;
  };
  reviewReason: string | null;
  conditionReason: string | null;
};
export type ShippingMethod = 'envelope' | 'ground';
export type CompsStatus = 'pending' | 'available' | 'unavailable';
export type Card = {
  id: string;
  userId: string;
  batchId: string;
  scanIndex: number;
  version: number;
  status: CardStatus;
  tab: InventoryTab;
  statusChangedAt: string;
  updatedAt: string;
  frontImageKey: string | null;
  backImageKey: string | null;
  player: string;
  set: string;
  year: number | null;
  parallel: string;
  cardNumber: string;
  sport: Sport | null;
  team: string;
  isRookie: boolean;
  printRun: number | null;
  gradingCompany: GradingCompany | null;
  gradeValue: number | null;
  certNumber: string;
  condition: Condition;
  confidence: number | null;
  identificationDetails: IdentificationDetails | null;
  title: string;
  format: ListingFormat;
  priceCents: number | null;
  auctionDays: 1 | 3 | 5 | 7 | 10;
  shippingMethod: ShippingMethod;
  promote: boolean;
  promoteRate: number;
  bestOffer: boolean;
  autoDeclineCents: number | null;
  isIdentityCustom: boolean;
  isTitleCustom: boolean;
  isPriceCustom: boolean;
  isShippingCustom: boolean;
  compsStatus: CompsStatus;
  medianCents: number | null;
  compCount: number;
  sku: string;
  listingId: string | null;
  offerId: string | null;
  listingUrl: string | null;
  listedAt: string | null;
  listingEndsAt: string | null;
  listingNotice: string | null;
  errorMessage: string | null;
  soldPriceCents: number | null;
};
export type CardRead = {
  id: string;
  userId: string;
  batchId: string;
  scanIndex: number;
  version: number;
  status: CardStatus;
  tab: InventoryTab;
  statusChangedAt: string;
  updatedAt: string;
  frontImageKey: string | null;
  backImageKey: string | null;
  player: string;
  set: string;
  year: number | null;
  parallel: string;
  cardNumber: string;
  sport: Sport | null;
  team: string;
  isRookie: boolean;
  printRun: number | null;
  gradingCompany: GradingCompany | null;
  gradeValue: number | null;
  certNumber: string;
  condition: Condition;
  confidence: number | null;
  identificationDetails: IdentificationDetails | null;
  title: string;
  format: ListingFormat;
  priceCents: number | null;
  auctionDays: 1 | 3 | 5 | 7 | 10;
  shippingMethod: ShippingMethod;
  promote: boolean;
  promoteRate: number;
  bestOffer: boolean;
  autoDeclineCents: number | null;
  isIdentityCustom: boolean;
  isTitleCustom: boolean;
  isPriceCustom: boolean;
  isShippingCustom: boolean;
  compsStatus: CompsStatus;
  medianCents: number | null;
  compCount: number;
  sku: string;
  listingId: string | null;
  offerId: string | null;
  listingUrl: string | null;
  listedAt: string | null;
  listingEndsAt: string | null;
  listingNotice: string | null;
  errorMessage: string | null;
  soldPriceCents: number | null;
  suggestedFixedPriceCents: number | null;
  suggestedAuctionPriceCents: number | null;
  /** Set when a live fixed price is far from the current comps. */
  suggestedLivePriceCents: number | null;
  frontImageUrl: string | null;
  backImageUrl: string | null;
  frontThumbnailUrl: string | null;
  backThumbnailUrl: string | null;
};
export type CardPage = {
  cards: Card[];
  nextCursor: string | null;
};
export type CardPageRead = {
  cards: CardRead[];
  nextCursor: string | null;
};
export type CardSort =
  | 'newest'
  | 'oldest'
  | 'price_high'
  | 'price_low'
  | 'player'
  | 'scan_order';
export type CardList = {
  cards: Card[];
};
export type CardListRead = {
  cards: CardRead[];
};
export type CardLookup = {
  ids: string[];
};
export type TabSummary = {
  count: number;
  valueCents: number;
};
export type InventorySummary = {
  draft: TabSummary;
  ready: TabSummary;
  listed: TabSummary;
  sold: TabSummary;
  ended: TabSummary;
};
export type Card2 = {
  id: string;
  userId: string;
  batchId: string;
  scanIndex: number;
  version: number;
  status: CardStatus;
  tab: InventoryTab;
  statusChangedAt: string;
  updatedAt: string;
  frontImageKey: string | null;
  backImageKey: string | null;
  player: string;
  set: string;
  year: number | null;
  parallel: string;
  cardNumber: string;
  sport: Sport | null;
  team: string;
  isRookie: boolean;
  printRun: number | null;
  gradingCompany: GradingCompany | null;
  gradeValue: number | null;
  certNumber: string;
  condition: Condition;
  confidence: number | null;
  identificationDetails: IdentificationDetails | null;
  title: string;
  format: ListingFormat;
  priceCents: number | null;
  auctionDays: 1 | 3 | 5 | 7 | 10;
  shippingMethod: ShippingMethod;
  promote: boolean;
  promoteRate: number;
  bestOffer: boolean;
  autoDeclineCents: number | null;
  isIdentityCustom: boolean;
  isTitleCustom: boolean;
  isPriceCustom: boolean;
  isShippingCustom: boolean;
  compsStatus: CompsStatus;
  medianCents: number | null;
  compCount: number;
  sku: string;
  listingId: string | null;
  offerId: string | null;
  listingUrl: string | null;
  listedAt: string | null;
  listingEndsAt: string | null;
  listingNotice: string | null;
  errorMessage: string | null;
  soldPriceCents: number | null;
};
export type CardRead2 = {
  id: string;
  userId: string;
  batchId: string;
  scanIndex: number;
  version: number;
  status: CardStatus;
  tab: InventoryTab;
  statusChangedAt: string;
  updatedAt: string;
  frontImageKey: string | null;
  backImageKey: string | null;
  player: string;
  set: string;
  year: number | null;
  parallel: string;
  cardNumber: string;
  sport: Sport | null;
  team: string;
  isRookie: boolean;
  printRun: number | null;
  gradingCompany: GradingCompany | null;
  gradeValue: number | null;
  certNumber: string;
  condition: Condition;
  confidence: number | null;
  identificationDetails: IdentificationDetails | null;
  title: string;
  format: ListingFormat;
  priceCents: number | null;
  auctionDays: 1 | 3 | 5 | 7 | 10;
  shippingMethod: ShippingMethod;
  promote: boolean;
  promoteRate: number;
  bestOffer: boolean;
  autoDeclineCents: number | null;
  isIdentityCustom: boolean;
  isTitleCustom: boolean;
  isPriceCustom: boolean;
  isShippingCustom: boolean;
  compsStatus: CompsStatus;
  medianCents: number | null;
  compCount: number;
  sku: string;
  listingId: string | null;
  offerId: string | null;
  listingUrl: string | null;
  listedAt: string | null;
  listingEndsAt: string | null;
  listingNotice: string | null;
  errorMessage: string | null;
  soldPriceCents: number | null;
  suggestedFixedPriceCents: number | null;
  suggestedAuctionPriceCents: number | null;
  /** Set when a live fixed price is far from the current comps. */
  suggestedLivePriceCents: number | null;
  frontImageUrl: string | null;
  backImageUrl: string | null;
  frontThumbnailUrl: string | null;
  backThumbnailUrl: string | null;
};
export type CardCreation = {
  batchId: string;
  /** The zero-based index in the batch. */
  scanIndex: number;
};
export type CardEdit = {
  player?: string;
  set?: string;
  year?: number | null;
  parallel?: string;
  cardNumber?: string;
  sport?: Sport | null;
  team?: string;
  isRookie?: boolean;
  printRun?: number | null;
  gradingCompany?: GradingCompany | null;
  gradeValue?: number | null;
  certNumber?: string;
  condition?: Condition;
  title?: string | null;
  format?: ListingFormat;
  priceCents?: number | null;
  auctionDays?: 1 | 3 | 5 | 7 | 10;
  shippingMethod?: ShippingMethod | null;
  promote?: boolean;
  promoteRate?: number;
  bestOffer?: boolean;
  autoDeclineCents?: number | null;
  /** The back's key swaps the two sides. */
  frontImageKey?: string;
  /** Save the card as reviewed. */
  markReady?: boolean;
};
export type ImageSide = 'front' | 'back';
export type ImageUpload = {
  image: Blob;
};
export type SuggestionList = {
  suggestions: string[];
};
export type SuggestionField = 'player' | 'set' | 'parallel' | 'team';
export type CompGrade = 'raw' | 'g9' | 'g10';
export type SourceStatus = 'available' | 'unavailable' | 'not_configured';
export type CompsSummary = {
  saleCount: number;
  medianCents: number;
  lowCents: number;
  highCents: number;
  lowerQuartileCents: number;
  upperQuartileCents: number;
  isThin: boolean;
  isWidelySpread: boolean;
  trendPercent: number | null;
};
export type GradeSummaries = {
  raw: CompsSummary | null;
  g9: CompsSummary | null;
  g10: CompsSummary | null;
};
export type SuggestedPrices = {
  fixed: number | null;
  auction: number | null;
};
export type SaleFormat = 'auction' | 'fixed_price' | 'best_offer';
export type CompRecord = {
  id: string;
  title: string;
  soldPriceCents: number;
  soldAt: string;
  source: string;
  saleFormat: SaleFormat | null;
  /** The seller added this sale, and can delete it. */
  isRemovable: boolean;
  grade: CompGrade;
  isCountedBySeller: boolean;
};
export type ExclusionReason =
  | 'other_player'
  | 'other_year'
  | 'other_set'
  | 'other_card'
  | 'other_parallel'
  | 'other_grade'
  | 'other_grader'
  | 'autograph_or_relic'
  | 'lot'
  | 'pick_list'
  | 'reprint'
  | 'sealed_product'
  | 'damaged'
  | 'digital'
  | 'unclear';
export type ExcludedSaleRecord = {
  id: string;
  title: string;
  soldPriceCents: number;
  soldAt: string;
  source: string;
  saleFormat: SaleFormat | null;
  /** The seller added this sale, and can delete it. */
  isRemovable: boolean;
  reason: ExclusionReason | null;
  matchedGrade: CompGrade | null;
};
export type CardComps = {
  cardId: string;
  /** False until the card has a player and a set. */
  isIdentified: boolean;
  /** Null for a slab that is not PSA 9 or 10. */
  pricingGrade: CompGrade | null;
  sourceStatus: SourceStatus;
  windowStart: string;
  windowEnd: string;
  summaries: GradeSummaries;
  suggestedPriceCents: SuggestedPrices;
  /** The counted sales, newest first. */
  comps: CompRecord[];
  olderComps: CompRecord[];
  excludedSales: ExcludedSaleRecord[];
};
export type CompChoiceUpdate = {
  cardId: string;
  /** The grade to count the sale as. Null drops it. */
  grade: CompGrade | null;
};
export type GradeOutcome = {
  saleCount: number;
  medianCents: number | null;
  gainCents: number | null;
};
export type GradingVerdict =
  | 'pays_at_9'
  | 'pays_only_at_10'
  | 'pays_at_10'
  | 'does_not_pay_at_9'
  | 'does_not_pay'
  | 'not_enough_sales';
export type GradeComparison = {
  sourceStatus: SourceStatus;
  gradingFeeCents: number;
  gradingShippingCents: number;
  raw: GradeOutcome;
  g9: GradeOutcome;
  g10: GradeOutcome;
  verdict: GradingVerdict;
  breakEvenPercent: number | null;
};
export type NetBreakdown = {
  priceCents: number;
  shippingChargeCents: number;
  feeCents: number;
  promoFeeCents: number;
  postageCents: number;
  netCents: number;
};
export type NetEstimateResponse = {
  estimate: NetBreakdown;
  envelopeAlternative: NetBreakdown | null;
};
export type BulkPrice = {
  cardId: string;
  priceCents: number;
};
export type BulkPrices = {
  /** A card without the rule's basis is omitted. */
  prices: BulkPrice[];
};
export type BulkPriceCard = {
  id: string;
  format: ListingFormat;
  priceCents: number | null;
};
export type PriceBasis = 'median' | 'current_price';
export type BulkPriceRequest = {
  cards: BulkPriceCard[];
  basis: PriceBasis;
  adjustmentPercent?: number;
  floorCents?: number;
};
export type PreviewSale = {
  title: string;
  soldPriceCents: number;
  soldAt: string;
  isDuplicate: boolean;
  isOlder: boolean;
  grade: CompGrade | null;
  reason: ExclusionReason | null;
};
export type SkippedImportRow = {
  lineNumber: number;
  title: string;
  reason: string;
};
export type SaleImportPreview = {
  newCount: number;
  duplicateCount: number;
  skippedCount: number;
  matchingCardCount: number;
  sales: PreviewSale[];
  skippedRows: SkippedImportRow[];
};
export type DateOrder = 'month_first' | 'day_first';
export type ImportFile = {
  kind: 'file';
  base64: string;
  dateOrder?: DateOrder | null;
};
export type PastedText = {
  kind: 'text';
  text: string;
  dateOrder?: DateOrder | null;
};
export type TypedSale = {
  kind: 'typed';
  title: string;
  soldPriceCents: number;
  soldAt: string;
};
export type SaleImportRequest = {
  content:
    | ({
        kind: 'file';
      } & ImportFile)
    | ({
        kind: 'text';
      } & PastedText)
    | ({
        kind: 'typed';
      } & TypedSale);
  /** The card that the preview matches. */
  cardId?: string | null;
};
export type SaleImportRecord = {
  id: string;
  createdAt: string;
  source: string;
  firstTitle: string;
  saleCount: number;
};
export type SaleImportPage = {
  imports: SaleImportRecord[];
  nextCursor: string | null;
};
export type SaleImportResult = {
  /** Null when every sale was already stored. */
  importId: string | null;
  addedCount: number;
  matchingCardCount: number;
};
export type ConnectionState =
  | 'not_configured'
  | 'disconnected'
  | 'needs_reconnect'
  | 'registration_incomplete'
  | 'needs_postal_code'
  | 'opt_in_pending'
  | 'setting_up'
  | 'setup_failed'
  | 'envelope_refused'
  | 'ready';
export type PolicySlot = 'envelope' | 'ground' | 'payment' | 'return';
export type PolicyInUse = {
  slot: PolicySlot;
  policyId: string;
  name: string;
  /** The seller's own policy, which ignores the charges and handling time in /me. */
  isSellerChoice: boolean;
  /** What a buyer pays on new listings. */
  shippingChargeCents: number | null;
  handlingDays: number | null;
};
export type MarketplaceConnection = {
  state: ConnectionState;
  canPublish: boolean;
  /** Explains `state` to the seller. */
  message: string;
  /** eBay's reason, for `setup_failed` and `envelope_refused`. */
  detail: string | null;
  username: string | null;
  policies: PolicyInUse[];
};
export type AuthorizationResult = {
  code: string;
  state: string;
};
export type AuthorizationResponse = {
  /** The consent page, for the system browser. */
  authorizationUrl: string;
  state: string;
  /** Opened afterwards with `state`, and either `code` or `error`. */
  returnUrl: string;
};
export type PolicyOption = {
  policyId: string;
  name: string;
  shippingChargeCents: number | null;
  handlingDays: number | null;
  unusableReason: string | null;
  note: string | null;
};
export type PolicyOptionsResponse = {
  options: PolicyOption[];
};
export type PolicyChoice = {
  /** Null returns to Flipstack's policy. */
  policyId: string | null;
};
export type MarketplaceConnection2 = {
  state: ConnectionState;
  canPublish: boolean;
  /** Explains `state` to the seller. */
  message: string;
  /** eBay's reason, for `setup_failed` and `envelope_refused`. */
  detail: string | null;
  username: string | null;
  policies: PolicyInUse[];
};
export type BlockerCode =
  | 'publishing_not_set_up'
  | 'not_connected'
  | 'reauth'
  | 'connection_not_ready'
  | 'not_ready'
  | 'already_published'
  | 'awaiting_payment'
  | 'unconfirmed'
  | 'missing_sport'
  | 'missing_photo'
  | 'envelope_cap'
  | 'envelope_policy_refused'
  | 'selling_limit';
export type PublishBlocker = {
  code: BlockerCode;
  message: string;
};
export type ShippingSummary = {
  method: ShippingMethod;
  cardCount: number;
  /** Null until the account is ready. */
  policy: PolicyInUse | null;
};
export type PublishPreviewItem = {
  card: Card;
  shippingChargeCents: number | null;
  /** Includes the promotion fee. */
  estimatedFeeCents: number | null;
  estimatedPostageCents: number | null;
  estimatedNetCents: number | null;
  blockers: PublishBlocker[];
};
export type PublishPreviewItemRead = {
  card: CardRead;
  shippingChargeCents: number | null;
  /** Includes the promotion fee. */
  estimatedFeeCents: number | null;
  estimatedPostageCents: number | null;
  estimatedNetCents: number | null;
  blockers: PublishBlocker[];
};
export type PublishPreview = {
  connection: MarketplaceConnection2;
  /** Blocks every card. */
  accountBlocker: PublishBlocker | null;
  /** Identifies the account, policies and charges shown. */
  termsVersion: string;
  publishableCount: number;
  blockedCount: number;
  promotedCount: number;
  auctionCount: number;
  askingValueCents: number;
  shippingChargeCents: number;
  estimatedFeeCents: number;
  estimatedPostageCents: number;
  estimatedNetCents: number;
  shipping: ShippingSummary[];
  items: PublishPreviewItem[];
};
export type PublishPreviewRead = {
  connection: MarketplaceConnection2;
  /** Blocks every card. */
  accountBlocker: PublishBlocker | null;
  /** Identifies the account, policies and charges shown. */
  termsVersion: string;
  publishableCount: number;
  blockedCount: number;
  promotedCount: number;
  auctionCount: number;
  askingValueCents: number;
  shippingChargeCents: number;
  estimatedFeeCents: number;
  estimatedPostageCents: number;
  estimatedNetCents: number;
  shipping: ShippingSummary[];
  items: PublishPreviewItemRead[];
};
export type PublishSelection = {
  /** Ready, failed or ended cards. */
  cardIds: string[];
};
export type TaskAction = 'publish' | 'revise' | 'end' | 'promote';
export type TaskStatus = 'pending' | 'succeeded' | 'failed';
export type FailureCode =
  | 'reauth'
  | 'unavailable'
  | 'unconfirmed'
  | 'selling_limit'
  | 'account'
  | 'photo'
  | 'refused'
  | 'stopped';
export type ProgressItem = {
  cardId: string;
  action: TaskAction;
  status: TaskStatus;
  /** False for a pending task that is waiting for its turn. */
  isRunning: boolean;
  title: string;
  priceCents: number;
  thumbnailUrl: string | null;
  listingUrl: string | null;
  failureCode: FailureCode | null;
  /** Why it failed or is delayed, or a notice such as a failed promotion. */
  message: string | null;
};
export type PublishProgress = {
  totalCount: number;
  pendingCount: number;
  succeededCount: number;
  failedCount: number;
  /** Up to 500: failures first, then in request order. */
  items: ProgressItem[];
};
export type CardVersion = {
  cardId: string;
  version: number;
};
export type PublishRequest = {
  cards: CardVersion[];
  /** From the preview that was confirmed. */
  termsVersion: string;
};
export type BulkResult = {
  acceptedCount: number;
  /** Cards that changed meanwhile, or are being changed. */
  skippedCount: number;
};
export type MarkdownChange = {
  cardId: string;
  version: number;
  priceCents: number;
};
export type MarkdownPreview = {
  count: number;
  /** Auctions, and listings at the lowest price. */
  skippedCount: number;
  currentValueCents: number;
  newValueCents: number;
  /** Listings whose shipping method would change. */
  shippingChangeCount: number;
  /** Send these to POST /listings/revise. */
  changes: MarkdownChange[];
};
export type MarkdownRule = {
  percent: number;
  olderThanDays?: number;
  /** Null means every live listing. */
  cardIds?: string[] | null;
};
export type ListingChange = {
  cardId: string;
  version: number;
  title?: string | null;
  priceCents?: number | null;
};
export type BulkRevision = {
  changes: ListingChange[];
};
export type BulkSelection = {
  cardIds: string[];
};
export type ListingState =
  | 'publishing'
  | 'unconfirmed'
  | 'failed'
  | 'active'
  | 'won'
  | 'sold'
  | 'ended';
export type ListingDetail = {
  state: ListingState;
  title: string;
  format: ListingFormat;
  priceCents: number;
  shippingMethod: ShippingMethod;
  shippingChargeCents: number;
  promoteRate: number | null;
  isPromoted: boolean;
  url: string | null;
  listedAt: string | null;
  endsAt: string | null;
  endedAt: string | null;
  checkedAt: string | null;
  pendingAction: TaskAction | null;
  /** Whether this listing's eBay account is. */
  isAccountConnected: boolean;
  canRevise: boolean;
  canPromote: boolean;
  canEnd: boolean;
  canRelist: boolean;
  canForget: boolean;
};
export type ListingEdit = {
  title?: string | null;
  priceCents?: number | null;
};
export type ListingPromotion = {
  promoteRate: number;
};
export type SyncResult = {
  newSaleCount: number;
  /** Null when there was nothing to read. */
  syncedAt: string | null;
};
export type SaleStatus =
  | 'paid'
  | 'partially_refunded'
  | 'refunded'
  | 'disputed'
  | 'cancelled';
export type PendingCost = 'fees' | 'promotion' | 'shipping';
export type SaleSummary = {
  id: string;
  /** Null once the card is deleted. */
  cardId: string | null;
  /** The marketplace's order number. */
  orderId: string;
  title: string;
  player: string | null;
  thumbnailUrl: string | null;
  soldAt: string;
  /** The date in the seller's time zone. */
  soldOn: string;
  status: SaleStatus;
  /** Costs that may still change the net. */
  pendingCosts: PendingCost[];
  itemCents: number;
  saleCents: number;
  feeCents: number;
  shippingCostCents: number;
  promoFeeCents: number;
  netCents: number;
};
export type SalePage = {
  sales: SaleSummary[];
  nextCursor: string | null;
};
export type CardToShip = {
  saleId: string;
  cardId: string | null;
  title: string;
  player: string | null;
  thumbnailUrl: string | null;
  storageLabel: string | null;
  /** Zero-based. */
  scanIndex: number | null;
};
export type OrderToShip = {
  cardCount: number;
  /** Items that were not listed with this app. */
  otherItemCount: number;
  isAwaitingShipment: boolean;
  shipBy: string | null;
  /** Null for any other service. */
  shippingMethod: ShippingMethod | null;
  labelUrl: string;
  /** As entered, for the whole order. */
  externalPostageCents: number | null;
  orderId: string;
  soldAt: string;
  cards: CardToShip[];
};
export type OrdersToShip = {
  /** The earliest ship-by dates first, up to 200. */
  orders: OrderToShip[];
  orderCount: number;
};
export type SalesTotals = {
  revenueCents: number;
  feeCents: number;
  shippingCents: number;
  netCents: number;
  saleCount: number;
  /** Sales with a cost still pending. */
  pendingCount: number;
};
export type ExportSummary = {
  totals: SalesTotals;
  fileName: string;
};
export type SaleOrder = {
  cardCount: number;
  /** Items that were not listed with this app. */
  otherItemCount: number;
  isAwaitingShipment: boolean;
  shipBy: string | null;
  /** Null for any other service. */
  shippingMethod: ShippingMethod | null;
  labelUrl: string;
  /** As entered, for the whole order. */
  externalPostageCents: number | null;
};
export type SaleDetail = {
  id: string;
  /** Null once the card is deleted. */
  cardId: string | null;
  /** The marketplace's order number. */
  orderId: string;
  title: string;
  player: string | null;
  thumbnailUrl: string | null;
  soldAt: string;
  /** The date in the seller's time zone. */
  soldOn: string;
  status: SaleStatus;
  /** Costs that may still change the net. */
  pendingCosts: PendingCost[];
  itemCents: number;
  saleCents: number;
  feeCents: number;
  shippingCostCents: number;
  promoFeeCents: number;
  netCents: number;
  buyerShippingCents: number;
  refundCents: number;
  disputeCents: number;
  adjustmentCents: number;
  labelCents: number;
  externalPostageCents: number;
  order: SaleOrder;
};
export type PostageUpdate = {
  /** For the whole order. Null removes it. */
  postageCents: number | null;
};
export type Period = 'day' | 'week' | 'month' | 'year';
export type DashboardBucket = {
  /** Its first day, in the seller's time zone. */
  date: string;
  /** Its first hour, in the seller's time zone. */
  hour: number;
  isFuture: boolean;
  revenueCents: number;
  netCents: number;
  saleCount: number;
};
export type Dashboard = {
  period: Period;
  startDate: string;
  /** Inclusive. */
  endDate: string;
  /** The `date` that requests the previous period. */
  previousDate: string;
  /** Null when the next period has not begun. */
  nextDate: string | null;
  totals: SalesTotals;
  /** For the current period, only up to the same point in the previous one. */
  previousTotals: SalesTotals;
  netChangeCents: number;
  /** Null unless the previous net is positive. */
  netChangePercent: number | null;
  buckets: DashboardBucket[];
  /** The period's latest sales. */
  recentSales: SaleSummary[];
  /** Whether the seller has a sale in any period. */
  hasSales: boolean;
  toShipCount: number;
  syncedAt: string | null;
};
export const {
  useCheckHealthQuery,
  useLazyCheckHealthQuery,
  useCheckReadinessQuery,
  useLazyCheckReadinessQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useGetMeQuery,
  useLazyGetMeQuery,
  useDeleteMeMutation,
  useUpdateMeMutation,
  useListBatchesQuery,
  useLazyListBatchesQuery,
  useGetBatchQuery,
  useLazyGetBatchQuery,
  useSaveBatchMutation,
  useListCardsQuery,
  useLazyListCardsQuery,
  useLookUpCardsMutation,
  useGetInventorySummaryQuery,
  useLazyGetInventorySummaryQuery,
  useGetCardQuery,
  useLazyGetCardQuery,
  useCreateCardMutation,
  useDeleteCardMutation,
  useEditCardMutation,
  useUploadCardImageMutation,
  useIdentifyCardMutation,
  useGetImageQuery,
  useLazyGetImageQuery,
  useListSuggestionsQuery,
  useLazyListSuggestionsQuery,
  useGetCompsQuery,
  useLazyGetCompsQuery,
  useSaveCompChoiceMutation,
  useDeleteAddedSaleMutation,
  useGetGradeComparisonQuery,
  useLazyGetGradeComparisonQuery,
  useGetNetEstimateQuery,
  useLazyGetNetEstimateQuery,
  useCalculateBulkPricesMutation,
  usePreviewSaleImportMutation,
  useListSaleImportsQuery,
  useLazyListSaleImportsQuery,
  useSaveSaleImportMutation,
  useDeleteSaleImportMutation,
  useGetMarketplaceConnectionQuery,
  useLazyGetMarketplaceConnectionQuery,
  useCompleteMarketplaceAuthorizationMutation,
  useDisconnectMarketplaceMutation,
  useStartMarketplaceAuthorizationMutation,
  useRetryMarketplaceSetupMutation,
  useListMarketplacePoliciesQuery,
  useLazyListMarketplacePoliciesQuery,
  useChooseMarketplacePolicyMutation,
  usePreviewPublishMutation,
  usePublishCardsMutation,
  useGetPublishProgressQuery,
  useLazyGetPublishProgressQuery,
  useDismissPublishResultsMutation,
  useStopPublishingMutation,
  useReopenCardsMutation,
  usePreviewMarkdownMutation,
  useReviseListingsMutation,
  useEndListingsMutation,
  useEndAllListingsMutation,
  useGetListingQuery,
  useLazyGetListingQuery,
  useReviseListingMutation,
  usePromoteListingMutation,
  useEndListingMutation,
  useForgetListingMutation,
  useSyncSalesMutation,
  useListSalesQuery,
  useLazyListSalesQuery,
  useListOrdersToShipQuery,
  useLazyListOrdersToShipQuery,
  useGetExportSummaryQuery,
  useLazyGetExportSummaryQuery,
  useExportSalesQuery,
  useLazyExportSalesQuery,
  useGetSaleQuery,
  useLazyGetSaleQuery,
  useSetSalePostageMutation,
  useGetDashboardQuery,
  useLazyGetDashboardQuery,
} = injectedRtkApi;
