import {useCallback, useState} from 'react';
import type {CardView} from '../../hooks/useCards';
import {isBulkEditable} from './batchRules';

type SelectionState = {
  isEditing: boolean;
  /** The cards whose checkbox differs from the mode's default. */
  toggledIds: ReadonlySet<string>;
};

const PUBLISH_SELECTION: SelectionState = {
  isEditing: false,
  toggledIds: new Set(),
};

/**
 * Normally the checkboxes choose which ready cards to publish, and start
 * checked. While editing they choose any drafts to change, and start unchecked.
 */
export function useSelection(cards: CardView[]) {
  const [{isEditing, toggledIds}, setState] = useState(PUBLISH_SELECTION);
  const isSelectable = (card: CardView) =>
    isEditing ? isBulkEditable(card) : card.status === 'ready';
  const isSelected = (card: CardView) =>
    isSelectable(card) && toggledIds.has(card.id) === isEditing;
  const selectableCards = cards.filter(isSelectable);
  const selectedCards = cards.filter(isSelected);
  const isAllSelected = selectedCards.length === selectableCards.length;

  const toggleCard = useCallback((cardId: string) => {
    setState(state => {
      const nextIds = new Set(state.toggledIds);
      if (!nextIds.delete(cardId)) {
        nextIds.add(cardId);
      }
      return {...state, toggledIds: nextIds};
    });
  }, []);

  const startEditing = useCallback((cardId?: string) => {
    setState({isEditing: true, toggledIds: new Set(cardId ? [cardId] : [])});
  }, []);

  return {
    isEditing,
    selectedCards,
    hasSelectableCards: selectableCards.length > 0,
    isAllSelected,
    isSelectable,
    isSelected,
    toggleCard,
    startEditing,
    stopEditing: () => setState(PUBLISH_SELECTION),
    toggleAll() {
      const shouldSelectAll = !isAllSelected;
      const ids = shouldSelectAll === isEditing ? selectableCards : [];
      setState({isEditing, toggledIds: new Set(ids.map(card => card.id))});
    },
  };
}
