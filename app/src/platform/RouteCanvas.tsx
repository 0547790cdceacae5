import {
  cornersOf,
  tileBox,
  unproject,
  unwrapLongitude,
  type Point,
  type Ring,
} from '@preflight/core/geo';
import Maximize from 'lucide-react-native/icons/maximize';
import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Overlay, Polygon, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { themedStyles } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { palettes } from '@assets/palettes';
import { GlyphButton } from '@components/common/GlyphButton';
import { MAP_ASPECT, OVERLAY_OPACITY, SEE_THROUGH, type RouteScene } from './routeScene';

// The base map is light in every theme.
const { colors, tones } = palettes.light;

const latLng = ({ lat, lon }: Point) => ({ latitude: lat, longitude: unwrapLongitude(lon, 0) });
const outline = (ring: Ring) => cornersOf(ring).map(latLng);

/** A line, since on Android imagery is opaque and a polygon cannot be raised above it. */
const Edge = ({ ring, color, bold }: { ring: Ring; color: string; bold?: boolean }) => (
  <Polyline
    zIndex={2}
    coordinates={outline([...ring, ...ring.slice(0, 1)])}
    strokeWidth={bold ? 3 : 1}
    strokeColor={color}
  />
);

function regionOf({ left, top, right, bottom }: RouteScene['box']) {
  const [northWest, southEast] = [
    unproject({ x: left, y: top }),
    unproject({ x: right, y: bottom }),
  ];
  return {
    ...latLng({
      lat: (northWest.lat + southEast.lat) / 2,
      lon: (northWest.lon + southEast.lon) / 2,
    }),
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lon - northWest.lon,
  };
}

export const RouteCanvas = ({ label, box, path, stops, areas, dots, frame }: RouteScene) => {
  const { t } = useTranslation('planning');
  const styles = useStyles();
  const map = useRef<MapView>(null);
  const tiles = (frame?.tiles ?? []).map(({ tile, uri }) => {
    const { left, top, right, bottom } = tileBox(tile);
    return {
      key: `${frame?.at}/${tile.x}/${tile.y}`,
      uri,
      northEast: unproject({ x: right, y: top }),
      southWest: unproject({ x: left, y: bottom }),
    };
  });
  const [first, last] = [tiles[0], tiles[tiles.length - 1]];

  return (
    <View style={styles.map}>
      <MapView
        ref={map}
        accessibilityLabel={label}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialRegion={regionOf(box)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}>
        {tiles.map(({ key, uri, northEast, southWest }) => (
          <Overlay
            key={key}
            image={{ uri }}
            opacity={OVERLAY_OPACITY}
            bounds={[
              [northEast.lat, northEast.lon],
              [southWest.lat, southWest.lon],
            ]}
          />
        ))}
        {first && last && (
          <Edge
            color={colors.border}
            ring={[
              [first.northEast.lat, first.southWest.lon],
              [first.northEast.lat, last.northEast.lon],
              [last.southWest.lat, last.northEast.lon],
              [last.southWest.lat, first.southWest.lon],
            ]}
          />
        )}
        {areas.map(({ key, shape, tone, solid }, index) => (
          <Fragment key={`${key}/${index}`}>
            {solid && (
              <Polygon
                zIndex={1}
                coordinates={outline(shape.polygon)}
                holes={shape.holes?.map(outline)}
                strokeColor="transparent"
                fillColor={tones[tone].fill + SEE_THROUGH}
              />
            )}
            {[shape.polygon, ...(shape.holes ?? [])].map((ring, number) => (
              <Edge key={number} ring={ring} bold={solid} color={tones[tone].text} />
            ))}
          </Fragment>
        ))}
        <Polyline
          zIndex={3}
          coordinates={path.map(latLng)}
          strokeWidth={3}
          strokeColor={colors.chartLine}
        />
        {dots.map((dot) => (
          <Marker
            key={`${dot.key}/${dot.atNm}/${dot.tone}`}
            coordinate={latLng(dot)}
            anchor={{ x: 0.5, y: 0.5 }}
            tappable={false}>
            <View style={[styles.dot, { backgroundColor: tones[dot.tone].fill }]} />
          </Marker>
        ))}
        {stops.map((stop, index) => (
          <Marker
            key={index}
            coordinate={latLng(stop)}
            title={stop.id}
            description={stop.name}
            pinColor={colors.chartLine}
          />
        ))}
      </MapView>
      <View style={styles.control}>
        <GlyphButton
          icon={Maximize}
          label={t('map.fit')}
          onPress={() => map.current?.animateToRegion(regionOf(box))}
        />
      </View>
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  map: { aspectRatio: MAP_ASPECT },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.panel,
  },
  control: {
    position: 'absolute',
    top: space.s,
    right: space.s,
    borderRadius: radius.pill,
    backgroundColor: theme.colors.panel,
  },
}));
