import React, {Children, Fragment, isValidElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {createThemedStyles, radii, spacing} from '../theme';
import {Text} from './Text';

/** A padded surface card. */
export function Panel({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.panel, style]} />;
}

/** A Panel of rows with a divider between each pair. */
export function RowGroup({children, style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  return (
    <Panel {...viewProps} style={[styles.rowGroup, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Panel>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** The uppercase label above a Panel. */
export function SectionLabel({children}: {children: React.ReactNode}) {
  return (
    <Text
      role="heading"
      variant="footnote"
      color="textSecondary"
      style={useStyles().sectionLabel}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  panel: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  rowGroup: {paddingVertical: 0, gap: 0},
  divider: {height: 1, backgroundColor: colors.divider},
  sectionLabel: {
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    marginHorizontal: spacing.xs,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
}));
