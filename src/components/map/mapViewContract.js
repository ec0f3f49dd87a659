import { colors } from '../../styles/tokens';

/**
 * The props of the `MapView` that the app is given. The map fills its parent.
 *
 * @typedef {{ lat: number, lng: number }} Point
 * @typedef {object} MapViewProps
 * @property {{ id: string, kind: keyof LINE_STYLES, points: Point[] }[]} lines
 *   In drawing order. A line is redrawn only when `points` changes identity.
 * @property {{ kind: 'pickup' | 'dropoff' | 'vehicle', point: Point, heading?: number }[]} markers
 *   In drawing order, at most one of each kind.
 * @property {{ mode: 'fit', points: Point[] } | { mode: 'follow', point: Point } | null} camera
 *   Applied when its identity changes. Null leaves the camera where the driver dragged it.
 * @property {{ top: number, right: number, bottom: number, left: number }} fitPadding
 * @property {boolean} isAnimated
 * @property {() => void} onPan Called when the driver drags the map.
 */

export const LINE_STYLES = {
  primary: { color: colors.accent, width: 6 },
  secondary: { color: colors.plannedRoute, width: 6 },
  straight: { color: colors.textSecondary, width: 3, dashPattern: [10, 10] },
};

/** Degrees of latitude that the map shows at street level. */
export const STREET_LEVEL_SPAN_DEGREES = 0.008;
