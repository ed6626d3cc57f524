import {useIsFocused, useNavigation} from '@react-navigation/native';
import React, {useRef, useState, type ReactNode} from 'react';
import {
  Pressable,
  StatusBar,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type LayoutRectangle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {CardSide} from '../../api/types';
import {IconButton, Notice, useAnnouncement} from '../../components';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import type {CameraHandle, TemporaryPhoto} from '../../services/types';
import {overlayColors, spacing} from '../../theme';
import {CardGuide} from './CardGuide';
import {FocusRing, ShutterFlash} from './effects';
import {OverlayText} from './OverlayText';
import {
  getPreviewLayout,
  toPositionStyle,
  type PreviewLayout,
} from './previewLayout';
import {ShutterButton} from './ScannerControls';
import {Scrim} from './Scrim';
import {SideIndicator} from './SideIndicator';
import type {CaptureProblem} from './useCaptureProblem';

type ViewfinderProps = {
  side: CardSide;
  hint: string;
  problem: CaptureProblem | null;
  title: ReactNode;
  leadingControls: ReactNode;
  trailingControl?: ReactNode;
  /** Called at the tap, with the photo that is being taken. */
  onCapture: (capture: Promise<TemporaryPhoto>) => void;
  /** Rendered between the hint and the shutter. */
  renderStrip?: (guideFrame: LayoutRectangle | undefined) => ReactNode;
};

/** The camera preview with its guide, torch, tap to focus and shutter. */
export function Viewfinder({
  side,
  hint,
  problem,
  title,
  leadingControls,
  trailingControl,
  onCapture,
  renderStrip,
}: ViewfinderProps) {
  const {camera, haptics} = useDeviceServices();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const cameraRef = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{hasTorch: boolean}>();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [restartCount, setRestartCount] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [shotCount, setShotCount] = useState(0);
  const [layout, setLayout] = useState<PreviewLayout>();
  const [focusPoint, setFocusPoint] = useState<{x: number; y: number}>();

  const previewStyle = layout && toPositionStyle(layout.preview);

  useAnnouncement(hint);

  function takePhoto() {
    if (cameraRef.current) {
      haptics.trigger('shutter');
      setShotCount(count => count + 1);
      onCapture(cameraRef.current.capturePhoto());
    }
  }

  function focusCamera({nativeEvent}: GestureResponderEvent) {
    const {pageX: x, pageY: y} = nativeEvent;
    setFocusPoint({x, y});
    const point = {x, y: y - (layout?.preview.y ?? 0)};
    // A newer tap cancels the previous request, which then rejects.
    cameraRef.current?.focusAt(point).catch(() => undefined);
  }

  function restartCamera() {
    setHasCameraFailed(false);
    setCapabilities(undefined);
    setRestartCount(count => count + 1);
  }

  return (
    <View testID="viewfinder" style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <camera.View
        key={restartCount}
        ref={cameraRef}
        style={previewStyle}
        isActive={isFocused && isAppActive}
        isTorchOn={isTorchOn}
        guideFrame={layout?.guideInPreview ?? null}
        onReady={readyCapabilities => {
          setCapabilities(readyCapabilities);
          setHasCameraFailed(false);
        }}
        onError={() => setHasCameraFailed(true)}
      />
      {layout && <Scrim layout={layout} />}
      <Pressable aria-hidden onPress={focusCamera} style={previewStyle} />
      {shotCount > 0 && <ShutterFlash key={`shot-${shotCount}`} />}
      {layout && <CardGuide frame={layout.guide} />}
      {focusPoint && (
        <FocusRing key={`${focusPoint.x},${focusPoint.y}`} {...focusPoint} />
      )}

      <View style={[styles.topBar, {marginTop: insets.top + spacing.xs}]}>
        <IconButton
          icon="close"
          label="Close camera"
          variant="overlay"
          onPress={navigation.goBack}
        />
        {title}
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-off'}
          label={isTorchOn ? 'Turn light off' : 'Turn light on'}
          variant="overlay"
          disabled={!capabilities?.hasTorch}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <SideIndicator side={side} />

      <View
        style={styles.guideArea}
        onLayout={event =>
          setLayout(getPreviewLayout(event.nativeEvent.layout))
        }>
        {hasCameraFailed ? (
          <Notice
            tone="error"
            title="The camera stopped"
            message="Another app may be using it."
            action={{label: 'Restart camera', onPress: restartCamera}}
          />
        ) : (
          problem && <Notice tone="error" {...problem} />
        )}
      </View>
      <OverlayText align="center" numberOfLines={1} style={styles.hint}>
        {hasCameraFailed ? 'Restart the camera to continue' : hint}
      </OverlayText>
      {renderStrip?.(layout?.guide)}

      <View
        style={[
          styles.controls,
          {marginBottom: Math.max(insets.bottom, spacing.sm) + spacing.xs},
        ]}>
        <View style={styles.controlGroup}>{leadingControls}</View>
        <ShutterButton disabled={!capabilities} onPress={takePhoto} />
        <View style={[styles.controlGroup, styles.trailingGroup]}>
          {trailingControl}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: overlayColors.background},
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  guideArea: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  hint: {marginBottom: spacing.md, paddingHorizontal: spacing.sm},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  controlGroup: {flex: 1, flexDirection: 'row', gap: 6},
  trailingGroup: {justifyContent: 'flex-end'},
});
