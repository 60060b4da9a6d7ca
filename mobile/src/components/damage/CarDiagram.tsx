import type { DamageArea, Severity } from '@prepline/domain';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/ui';
import {
  CAR_DIAGRAM_MARKERS,
  CAR_DIAGRAM_SHAPES,
  CAR_DIAGRAM_SIZE,
  CAR_DIAGRAM_TAP_TARGETS,
  type DiagramShape,
} from '@/constants/carDiagram';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { damageStrings } from '@/i18n/damage';
import { DAMAGE_NUMBER_SIZE, DamageNumber, SEVERITY_TONES } from './DamageNumber';

interface CarDiagramProps {
  markers?: readonly { itemNumber: number; area: DamageArea; severity: Severity }[];
  selectedArea?: DamageArea;
  /** A shortcut for sighted users; the caller also offers the areas as a list. */
  onPressArea?: (area: DamageArea) => void;
}

const { width: WIDTH, height: HEIGHT } = CAR_DIAGRAM_SIZE;
/** Fans out markers that share an area. */
const REPEAT_OFFSETS = [0, 19, -19, 38, -38];

const scaleX = (x: number) => `${(x / WIDTH) * 100}%` as const;
const scaleY = (y: number) => `${(y / HEIGHT) * 100}%` as const;

function getMarkerPosition(area: DamageArea, earlierMarkers: readonly { area: DamageArea }[]) {
  const { x, y } = CAR_DIAGRAM_MARKERS[area];
  const offset = REPEAT_OFFSETS[earlierMarkers.filter((marker) => marker.area === area).length] ?? 0;
  return y === HEIGHT / 2 ? { left: scaleX(x), top: scaleY(y + offset) } : { left: scaleX(x + offset), top: scaleY(y) };
}

function DiagramLabel({ side }: { side: keyof typeof damageStrings.diagram }) {
  return (
    <AppText variant="micro" tone="secondary" isCentred allowFontScaling={false} style={[styles.label, styles[side]]}>
      {damageStrings.diagram[side]}
    </AppText>
  );
}

export function CarDiagram({ markers = [], selectedArea, onPressArea }: CarDiagramProps) {
  const theme = useTheme();
  const materialFills = { panel: theme.background, glass: theme.tones.action.background, rubber: theme.textSecondary };

  function getFill({ area, material }: DiagramShape): string {
    if (area === selectedArea) return theme.actionFill;
    const marker = markers.find((candidate) => candidate.area === area);
    return marker ? theme.tones[SEVERITY_TONES[marker.severity]].background : materialFills[material];
  }

  return (
    <View accessible role="img" aria-label={damageStrings.formatDiagramLabel(markers.length)} style={styles.diagram}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {CAR_DIAGRAM_SHAPES.map((shape) => (
          <Path
            key={shape.area}
            d={shape.path}
            fill={getFill(shape)}
            stroke={theme.textSecondary}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <DiagramLabel side="offside" />
        <DiagramLabel side="nearside" />
        {selectedArea !== 'bonnet' && <DiagramLabel side="front" />}
        {onPressArea &&
          CAR_DIAGRAM_TAP_TARGETS.map(({ area, x, y, width, height }) => (
            <Pressable
              key={area}
              testID={`diagram-${area}`}
              accessible={false}
              tabIndex={-1}
              onPress={() => onPressArea(area)}
              style={({ pressed }) => [
                styles.tapTarget,
                { left: scaleX(x), top: scaleY(y), width: scaleX(width), height: scaleY(height) },
                pressed && { backgroundColor: theme.actionFill },
              ]}
            />
          ))}
        {markers.map(({ itemNumber, area, severity }, index) => (
          <DamageNumber
            key={itemNumber}
            itemNumber={itemNumber}
            severity={severity}
            style={[styles.marker, { borderColor: theme.background }, getMarkerPosition(area, markers.slice(0, index))]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { alignSelf: 'center', width: '100%', maxWidth: 440, aspectRatio: WIDTH / HEIGHT },
  label: { position: 'absolute', width: '100%' },
  offside: { top: 0 },
  nearside: { bottom: 0 },
  front: { left: scaleX(42), width: scaleX(60), top: '50%', marginTop: -8 },
  tapTarget: { position: 'absolute', opacity: 0.25, borderRadius: RADIUS.control },
  marker: {
    position: 'absolute',
    marginLeft: -DAMAGE_NUMBER_SIZE / 2,
    marginTop: -DAMAGE_NUMBER_SIZE / 2,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
