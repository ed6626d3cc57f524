import type {
  ProgressItem,
  PublishProgress,
  TaskAction,
} from '../../api/generated';
import type {IconName} from '../../components';
import type {Tone} from '../../theme';
import {formatCount, joinParts, pluralize} from '../../utils/text';

interface ActionWording {
  running: string;
  /** The result of one listing. */
  succeeded: string;
  /** Completes "3 of 4 …". */
  participle: string;
  icon: IconName;
}

const ACTION_WORDING: Record<TaskAction, ActionWording> = {
  publish: {
    running: 'Publishing',
    succeeded: 'Live',
    participle: 'published',
    icon: 'upload',
  },
  revise: {
    running: 'Updating',
    succeeded: 'Updated',
    participle: 'updated',
    icon: 'tag-outline',
  },
  end: {
    running: 'Ending',
    succeeded: 'Ended',
    participle: 'ended',
    icon: 'stop-circle-outline',
  },
  promote: {
    running: 'Promoting',
    succeeded: 'Promoted',
    participle: 'promoted',
    icon: 'bullhorn-outline',
  },
};

export interface StatusAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** The action that all items share. A mixed run reads as an update. */
export function getProgressAction({items}: PublishProgress): TaskAction {
  const actions = new Set(items.map(item => item.action));
  return actions.size === 1 ? items[0].action : 'revise';
}

export function getProgressTitle(progress: PublishProgress): string {
  return progress.pendingCount > 0
    ? ACTION_WORDING[getProgressAction(progress)].running
    : 'Results';
}

export function calculateFinishedRatio(progress: PublishProgress): number {
  return 1 - progress.pendingCount / progress.totalCount;
}

/** "Publishing 14 of 60", "58 of 60 published" or "60 listings are live". */
export function describeProgress(progress: PublishProgress): StatusAppearance {
  const {totalCount, pendingCount, succeededCount, failedCount} = progress;
  const action = getProgressAction(progress);
  const {running, participle, icon} = ACTION_WORDING[action];
  const total = formatCount(totalCount);
  if (pendingCount > 0) {
    const currentNumber = formatCount(totalCount - pendingCount + 1);
    return {
      label: `${running} ${currentNumber} of ${total}`,
      tone: 'primary',
      icon,
    };
  }
  if (failedCount > 0) {
    return {
      label: `${formatCount(succeededCount)} of ${total} ${participle}`,
      tone: 'warning',
      icon: 'alert-outline',
    };
  }
  return {
    label:
      action === 'publish'
        ? `${pluralize(totalCount, 'listing is', 'listings are')} live`
        : `${pluralize(totalCount, 'listing')} ${participle}`,
    tone: 'success',
    icon: 'check',
  };
}

export function describeFailureCount({failedCount}: PublishProgress): string {
  return `${pluralize(
    failedCount,
    'card needs',
    'cards need',
  )} your attention.`;
}

export function describeNextStep(progress: PublishProgress): string {
  const failures = progress.failedCount > 0 && describeFailureCount(progress);
  if (progress.pendingCount > 0) {
    return joinParts(['This carries on if you close the app.', failures], ' ');
  }
  if (failures) {
    return failures;
  }
  const nextSteps: Partial<Record<TaskAction, string>> = {
    publish: 'Sales appear on your Dashboard as they happen.',
    end: 'You can relist from Ended in your Inventory.',
  };
  return nextSteps[getProgressAction(progress)] ?? 'eBay has your changes.';
}

export function describeResult(item: ProgressItem): StatusAppearance {
  const {running, succeeded, participle, icon} = ACTION_WORDING[item.action];
  if (item.status === 'succeeded') {
    return {label: succeeded, tone: 'success', icon: 'check'};
  }
  if (item.failureCode === 'unconfirmed') {
    return {label: 'Checking', tone: 'warning', icon: 'help-circle-outline'};
  }
  if (item.status === 'failed') {
    return {label: `Not ${participle}`, tone: 'error', icon: 'alert-circle'};
  }
  return item.isRunning
    ? {label: running, tone: 'primary', icon}
    : {label: 'Waiting', tone: 'neutral', icon: 'clock-outline'};
}

/** An unconfirmed card may be live, so it is not offered again until checked. */
export function isRetryable(item: ProgressItem): boolean {
  return (
    item.action === 'publish' &&
    item.status === 'failed' &&
    item.failureCode !== 'unconfirmed'
  );
}
