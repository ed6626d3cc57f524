import {getErrorCode, getErrorMessage} from '../../api/errors';
import type {BulkResult, ListingChange, ListingEdit} from '../../api/generated';
import {api} from '../../api/tags';
import type {Card} from '../../api/types';
import {useConfirm, useSnackbar} from '../../components';
import {cardsDeleted} from '../../store/cardsSlice';
import {useAppDispatch} from '../../store/hooks';
import {joinParts, pluralize} from '../../utils/text';

// Rows use this hook, so the requests keep no state that would render them.
const UNTRACKED = {track: false};

const DELETE_MESSAGES: Partial<Record<Card['status'], string>> = {
  listed:
    'Its eBay listing ends first, then the card and its photos are deleted. This can’t be undone.',
  sold: 'Its photos are deleted, and the sale stays on your Dashboard. This can’t be undone.',
};

function describeAuctionWarning(cards: Card[]): string | false {
  return (
    cards.some(card => card.format === 'auction') &&
    'eBay may charge a fee for ending an auction that has bids.'
  );
}

function describeBulkResult(verb: string, result: BulkResult): string {
  const {acceptedCount, skippedCount} = result;
  return joinParts(
    [
      acceptedCount > 0 && `${verb} ${pluralize(acceptedCount, 'listing')}.`,
      skippedCount > 0 &&
        `Skipped ${pluralize(skippedCount, 'listing')} that just changed.`,
    ],
    ' ',
  );
}

/** Requests that change published cards. They need the network. */
export function useListingActions() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const {endpoints} = api;

  /** Shows the request's message or error, and resolves with true on success. */
  async function reportOutcome(request: Promise<string>): Promise<boolean> {
    try {
      showSnackbar({message: await request});
      return true;
    } catch (error) {
      // The reconnect prompt reports `reauth`.
      if (getErrorCode(error) !== 'reauth') {
        showSnackbar({message: getErrorMessage(error)});
      }
      return false;
    }
  }

  async function sendEndRequest(cardIds: string[]): Promise<string> {
    if (cardIds.length === 1) {
      showSnackbar({message: 'Ending the listing…'});
      await dispatch(
        endpoints.endListing.initiate({cardId: cardIds[0]}, UNTRACKED),
      ).unwrap();
      return 'Listing ended.';
    }
    const result = await dispatch(
      endpoints.endListings.initiate({bulkSelection: {cardIds}}, UNTRACKED),
    ).unwrap();
    return describeBulkResult('Ending', result);
  }

  async function sendDeleteRequests(cardIds: string[]): Promise<string> {
    for (const cardId of cardIds) {
      await dispatch(
        endpoints.deleteCard.initiate({cardId}, UNTRACKED),
      ).unwrap();
      dispatch(cardsDeleted([cardId]));
    }
    return `${pluralize(cardIds.length, 'card')} deleted`;
  }

  /** Asks first. Resolves with false when cancelled or refused. */
  async function endListings(cards: Card[]): Promise<boolean> {
    const isSingle = cards.length === 1;
    const listings = pluralize(cards.length, 'listing');
    const isConfirmed = await confirm({
      title: isSingle ? 'End this listing?' : `End ${listings}?`,
      message: joinParts(
        [
          isSingle
            ? 'It comes off eBay and moves to Ended, where you can relist it.'
            : 'They come off eBay and move to Ended, where you can relist them.',
          describeAuctionWarning(cards),
        ],
        ' ',
      ),
      confirmLabel: isSingle ? 'End listing' : `End ${listings}`,
      isDestructive: true,
    });
    return (
      isConfirmed && reportOutcome(sendEndRequest(cards.map(card => card.id)))
    );
  }

  /** Asks first. Resolves with false when cancelled or refused. */
  async function deleteCards(cards: Card[]): Promise<boolean> {
    const isSingle = cards.length === 1;
    const cardCount = pluralize(cards.length, 'card');
    const isConfirmed = await confirm({
      title: isSingle ? 'Delete this card?' : `Delete ${cardCount}?`,
      message:
        DELETE_MESSAGES[cards[0].status] ??
        'The photos and details are deleted. This can’t be undone.',
      confirmLabel: isSingle ? 'Delete card' : `Delete ${cardCount}`,
      isDestructive: true,
    });
    return (
      isConfirmed &&
      reportOutcome(sendDeleteRequests(cards.map(card => card.id)))
    );
  }

  /** Asks first. Resolves with false when cancelled or refused. */
  async function forgetListing(cardId: string): Promise<boolean> {
    const isConfirmed = await confirm({
      title: 'Mark as not live?',
      message:
        'This changes nothing on eBay. If the listing is still live there, the card could sell twice.',
      confirmLabel: 'Mark as not live',
      isDestructive: true,
    });
    return (
      isConfirmed &&
      reportOutcome(
        dispatch(endpoints.forgetListing.initiate({cardId}, UNTRACKED))
          .unwrap()
          .then(() => 'Marked as not live.'),
      )
    );
  }

  /** Rejects with an `ApiError`, so that a form can keep its input. */
  async function reviseListing(cardId: string, listingEdit: ListingEdit) {
    const {error} = await dispatch(
      endpoints.reviseListing.initiate({cardId, listingEdit}, UNTRACKED),
    );
    // After `change_pending`, the server finishes the change by itself.
    if (error && getErrorCode(error) !== 'change_pending') {
      throw error;
    }
    return error ? getErrorMessage(error) : 'Updated on eBay.';
  }

  /** Rejects with an `ApiError`. The results appear in the progress. */
  async function reviseListings(changes: ListingChange[]) {
    const result = await dispatch(
      endpoints.reviseListings.initiate({bulkRevision: {changes}}, UNTRACKED),
    ).unwrap();
    return describeBulkResult('Updating', result);
  }

  return {
    endListings,
    deleteCards,
    forgetListing,
    reviseListing,
    reviseListings,
    repriceListing: (cardId: string, priceCents: number) =>
      reportOutcome(reviseListing(cardId, {priceCents})),
  };
}
