import React, {type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  Button,
  CardThumbnail,
  Panel,
  Text,
  type ButtonProps,
} from '../../components';
import {spacing, useLayoutSize} from '../../theme';
import {formatMoney} from '../../utils/money';

type ListingRowProps = {
  thumbnailUrl: string | null;
  title: string;
  priceCents: number | null;
  children: ReactNode;
};

/** A listing's photo, title and price, above its terms, blockers or result. */
export function ListingRow({
  thumbnailUrl,
  title,
  priceCents,
  children,
}: ListingRowProps) {
  const {isLargeText} = useLayoutSize();
  return (
    <Panel style={styles.panel}>
      <CardThumbnail uri={thumbnailUrl} width={44} />
      <View style={styles.content}>
        <View style={!isLargeText && styles.heading}>
          <Text variant="captionStrong" style={!isLargeText && styles.title}>
            {title}
          </Text>
          {priceCents !== null && (
            <Text variant="heading">{formatMoney(priceCents)}</Text>
          )}
        </View>
        {children}
      </View>
    </Panel>
  );
}

type RowActionsProps = {
  /** Added to each action's accessibility label. */
  title: string;
  actions: ButtonProps[];
  /** Shares the actions' line, such as a status chip. */
  leading?: ReactNode;
};

export function RowActions({title, actions, leading}: RowActionsProps) {
  const {isLargeText} = useLayoutSize();
  const hasNarrowGap = Boolean(leading) && !isLargeText;
  return (
    <View style={[styles.wrappingRow, styles.actions]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={[styles.wrappingRow, hasNarrowGap && styles.narrowGap]}>
        {actions.map(action => (
          <Button
            key={action.label}
            variant="text"
            accessibilityLabel={`${action.label}: ${title}`}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flexDirection: 'row', padding: spacing.md},
  content: {flex: 1, gap: spacing.xs},
  heading: {flexDirection: 'row', gap: spacing.md},
  title: {flex: 1},
  wrappingRow: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
  },
  actions: {columnGap: 0, marginVertical: -spacing.sm},
  narrowGap: {columnGap: spacing.xs},
  leading: {flexGrow: 1, flexShrink: 1, paddingVertical: 11},
});
