import {Defs, Path, Pattern, Rect} from 'react-native-svg';
import {useSvgId} from '../../../src/hooks/useSvgId';
import {useTheme} from '../../../src/hooks/useTheme';
import type {Coordinates} from '../../../src/types/platformServices';
import type {Projection} from './projection';

const TILE_SIZE = 600;
/** Each path leaves the tile where it enters on the opposite edge. */
const PARKS =
  'M62 70l96-14 14 92-100 20zM392 318l104 12-8 104-108-22zM236 478l72 6-4 66-76-10zM452 62l70 8-6 58-72-6z';
const RIVER =
  'M-20 250H0C90 250 120 330 230 300S400 180 480 220S560 250 600 250h20';
const STREETS =
  'M0 40L180 28 380 44 600 40M0 182L190 164 420 150 600 182M0 372L220 392 370 300 600 372M0 460L220 462 500 452 600 460M0 560L300 570 600 560' +
  'M40 0L58 200 30 420 40 600M180 0L190 164 220 392 180 600M320 0L300 200 326 470 320 600M430 0L420 150 366 420 430 600M545 0L520 300 500 452 545 600' +
  'M58 200L120 378 110 460 130 564M186 100L310 96 424 104M214 430L322 420';
const HIGHWAYS =
  'M0 510C160 510 240 400 300 330S480 510 600 510M250 0C250 140 130 220 150 340S250 480 250 600';

interface TerrainProps {
  center: Coordinates;
  projection: Projection;
}

/** Invented streets, parks and a river that move with the map. */
function Terrain({center, projection}: TerrainProps) {
  const {colors} = useTheme();
  const patternId = useSvgId();
  const {x, y} = projection.toPoint({
    lat: Math.round(center.lat),
    lng: Math.round(center.lng),
  });

  return (
    <>
      <Defs>
        <Pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          x={x % TILE_SIZE}
          y={y % TILE_SIZE}
          width={TILE_SIZE}
          height={TILE_SIZE}>
          <Path d={PARKS} fill={colors.mapPark} />
          <Path
            d={RIVER}
            fill="none"
            stroke={colors.mapWater}
            strokeWidth={14}
          />
          <Path
            d={STREETS}
            fill="none"
            stroke={colors.mapRoad}
            strokeWidth={4}
          />
          <Path
            d={HIGHWAYS}
            fill="none"
            stroke={colors.mapHighway}
            strokeWidth={6}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}

export default Terrain;
