import {useNavigation} from '@react-navigation/native';
import React, {useRef, useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {AccessibilityInfo, Keyboard, type ScrollView} from 'react-native';
import {
  ActionRow,
  Button,
  HeaderAction,
  IconButton,
  Screen,
} from '../../components';
import type {CardView} from '../../hooks/useCards';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import {getCardName} from '../../utils/cardLabels';
import {CompsPanel} from '../pricing/CompsPanel';
import {NetEstimate} from '../pricing/NetEstimate';
import {CardActionsSheet} from './CardActionsSheet';
import {CardNotices} from './CardNotices';
import {CardSummary} from './CardSummary';
import {findDetailErrors} from './cardValidation';
import {DetailsPanel} from './DetailsPanel';
import {ListingPanel} from './ListingPanel';
import {useCardForm} from './useCardForm';
import {useChosenPrice} from './useChosenPrice';
import {useDeleteDrafts} from './useDeleteDrafts';
import {useDetailEditing} from './useDetailEditing';
import {useUnsavedEditsGuard} from './useUnsavedEditsGuard';

type CardEditorProps = {
  card: CardView;
  title: string;
  /** Omitted when no other card is waiting for review. */
  onNext?: () => void;
};

export function CardEditor({card, title, onNext}: CardEditorProps) {
  const navigation = useNavigation();
  const {haptics} = useDeviceServices();
  const deleteDrafts = useDeleteDrafts();
  const scrollRef = useRef<ScrollView>(null);
  const {
    form,
    values,
    draft,
    hasUnsavedEdits,
    saveDetails,
    resetDetails,
    saveAsReady,
  } = useCardForm(card);
  useChosenPrice(form.setValue);
  const editing = useDetailEditing(card, form.setValue, saveDetails);
  const {confirmDiscard, goBackUnguarded} =
    useUnsavedEditsGuard(hasUnsavedEdits);
  const [areActionsVisible, setAreActionsVisible] = useState(false);
  const [detailsChoice, setDetailsChoice] = useState<boolean>();
  const areDetailsVisible = detailsChoice ?? card.status === 'needs_review';
  const isIdentified = card.status !== 'scanning';
  const leaveCard = onNext ?? goBackUnguarded;

  const saveCard = form.handleSubmit(
    async validValues => {
      Keyboard.dismiss();
      if (await saveAsReady(validValues)) {
        haptics.trigger('success');
        AccessibilityInfo.announceForAccessibility(
          `${getCardName({...card, ...draft})} is ready`,
        );
        leaveCard();
      }
    },
    () => {
      haptics.trigger('error');
      saveDetails();
      if (Object.keys(findDetailErrors(values)).length > 0) {
        setDetailsChoice(true);
        scrollRef.current?.scrollTo({y: 0});
      }
    },
  );

  const skipCard = async () => {
    if (await confirmDiscard()) {
      leaveCard();
    }
  };

  const deleteCard = async () => {
    if (await deleteDrafts([card.id])) {
      leaveCard();
    }
  };

  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        scrollRef={scrollRef}
        headerRight={
          <>
            {isIdentified && !values.isGraded && (
              <HeaderAction
                label="Grade?"
                accessibilityHint="Compares raw and graded prices"
                onPress={() =>
                  navigation.navigate('GradeCompare', {cardId: card.id})
                }
              />
            )}
            <IconButton
              icon="dots-vertical"
              label="More actions"
              onPress={() => setAreActionsVisible(true)}
            />
          </>
        }
        footer={
          <ActionRow
            secondary={<NetEstimate terms={draft} />}
            primary={
              <Button
                label={onNext ? 'Save and next' : 'Save'}
                isLoading={form.formState.isSubmitting}
                onPress={() => saveCard()}
              />
            }
          />
        }>
        <CardSummary
          card={card}
          draft={draft}
          areDetailsVisible={areDetailsVisible}
          onToggleDetails={() => {
            saveDetails();
            setDetailsChoice(!areDetailsVisible);
          }}
        />
        <CardNotices card={card} />
        {areDetailsVisible && (
          <DetailsPanel card={card} values={values} editing={editing} />
        )}
        {isIdentified && <CompsPanel cardId={card.id} format={draft.format} />}
        <ListingPanel values={values} draft={draft} />
      </Screen>
      <CardActionsSheet
        card={card}
        isVisible={areActionsVisible}
        onDismiss={() => setAreActionsVisible(false)}
        onSkip={onNext && skipCard}
        onIdentifyStarted={() => {
          resetDetails();
          editing.clearChecked();
        }}
        onDelete={deleteCard}
      />
    </FormProvider>
  );
}
