import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CropContextResult, CropZoom, type CropZoomRefType } from 'react-native-zoom-toolkit';
import { icons, makeStyles } from '@/theme';
import { Button, IconButton, Picture, Row, Text } from '../../atoms';
import { Sheet } from '../../molecules';

export type CropArea = CropContextResult['crop'];
export type SizedPicture = { uri: string; width: number; height: number };

type Props = { picture: SizedPicture; onCrop: (area: CropArea) => unknown; onClose: () => void };

const FRAME = { width: 216, height: 216 };
const MAX_ZOOM = 8;
const ZOOM_STEP = 1.3;

export const CropSheet = ({ picture, onCrop, onClose }: Props) => {
  const styles = useStyles();
  const cropper = useRef<CropZoomRefType>(null);

  const zoom = (step: number) => {
    const state = cropper.current?.getState();
    if (!state) return;
    const factor = Math.min(Math.max(state.scale * step, 1), MAX_ZOOM) / state.scale;
    cropper.current?.setTransformState(
      {
        ...state,
        scale: state.scale * factor,
        translateX: state.translateX * factor,
        translateY: state.translateY * factor,
      },
      false,
    );
  };

  return (
    <Sheet
      visible
      title="Crop the icon"
      onClose={onClose}
      footer={
        <Button
          label="Use this icon"
          onPress={() => cropper.current && onCrop(cropper.current.crop().crop)}
        />
      }
    >
      <View testID="cropper" style={styles.stage}>
        <CropZoom
          ref={cropper}
          cropSize={FRAME}
          resolution={picture}
          maxScale={MAX_ZOOM}
          panMode="clamp"
          scaleMode="clamp"
          OverlayComponent={() => <View style={styles.frame} />}
        >
          <Picture uri={picture.uri} alt="The chosen picture" style={StyleSheet.absoluteFill} />
        </CropZoom>
      </View>
      <Row spread>
        <IconButton icon={icons.minus} label="Zoom out" onPress={() => zoom(1 / ZOOM_STEP)} />
        <Text variant="small" tone="secondary" align="center">
          Drag and zoom to fit the frame.
        </Text>
        <IconButton icon={icons.plus} label="Zoom in" onPress={() => zoom(ZOOM_STEP)} />
      </Row>
    </Sheet>
  );
};

const useStyles = makeStyles(({ colors, radius, sizes, space }) => ({
  stage: {
    height: FRAME.height + 2 * space.xxl,
    borderRadius: radius.lg,
    backgroundColor: colors.muted,
    overflow: 'hidden',
  },
  // A border as wide as the page dims all that lies outside the frame.
  frame: {
    width: FRAME.width + 2 * sizes.column,
    height: FRAME.height + 2 * sizes.column,
    borderWidth: sizes.column,
    borderColor: colors.scrim,
    borderRadius: sizes.column + FRAME.width / 4,
  },
}));
