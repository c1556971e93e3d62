import type { Position } from "@samebar/core/gyms/position";
import type { MouseEvent } from "react";
import { PALETTES } from "@/constants/theme";
import type { MapViewProps } from "@/platform/location";

const METERS_PER_DEGREE = 111_320;
/** The search radius, in the drawing's units. */
const RADIUS = 100;
const STREETS = Array.from({ length: 25 }, (_, index) => (index - 12) * 34)
  .map((offset) => `M${offset} -420V420M-420 ${offset}H420`)
  .join("");
const PIN = "M0 0C-3-5-8-9-8-14a8 8 0 0 1 16 0C8-9 3-5 0 0Z";

/** Pins at their true bearings and distances, over made-up streets. */
export function DrawnMap({
  center,
  radiusMeters,
  outlinesArea,
  pins,
  scheme,
  onPinPress,
  onPress,
}: MapViewProps) {
  const colors = PALETTES[scheme];
  const perLat = (METERS_PER_DEGREE * RADIUS) / radiusMeters;
  const perLon = perLat * Math.cos((center.lat * Math.PI) / 180);
  const placeOf = ({ lat, lon }: Position) =>
    `translate(${(lon - center.lon) * perLon} ${(center.lat - lat) * perLat})`;

  function pressMap({ clientX, clientY, currentTarget }: MouseEvent<SVGSVGElement>) {
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(
      currentTarget.getScreenCTM()?.inverse(),
    );
    onPress?.({ lat: center.lat - y / perLat, lon: center.lon + x / perLon });
  }

  return (
    <svg
      role="img"
      aria-label="Map"
      viewBox="-115 -115 230 230"
      style={{ position: "absolute", width: "100%", height: "100%", background: colors.inset }}
      onClick={pressMap}
    >
      <path
        d={STREETS}
        transform="rotate(18)"
        stroke={colors.ink}
        strokeOpacity={0.06}
        strokeWidth={3}
      />
      {outlinesArea && (
        <circle
          r={RADIUS}
          fill={colors.info}
          fillOpacity={0.06}
          stroke={colors.info}
          strokeOpacity={0.3}
        />
      )}
      {pins.map((pin) => (
        <g
          key={pin.id}
          data-testid="map-pin"
          data-title={pin.title}
          transform={`${placeOf(pin)} scale(${pin.highlighted ? 1.3 : 1})`}
          cursor="pointer"
          onClick={(event) => {
            event.stopPropagation();
            onPinPress?.(pin.id);
          }}
        >
          <path
            d={PIN}
            fill={pin.highlighted ? colors.success : colors.accent}
            stroke={colors.inset}
          />
          <circle cy={-14} r={3} fill={colors.inset} />
        </g>
      ))}
    </svg>
  );
}
