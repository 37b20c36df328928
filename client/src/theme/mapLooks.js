import { colors } from './colors';

const look = (name, level, stroke, width, fill = colors.transparent) => ({
  name,
  level,
  stroke,
  width,
  fill,
});

/** How each kind of shape is painted. A higher level lies on top. */
export const looks = {
  counties: look('county-lines', 1, colors.countyLine, 0.6, colors.surface),
  sections: look('section-lines', 2, colors.sectionLine, 1.25),
  sectionsOnSatellite: look('section-lines', 2, colors.surface, 1.25),
  land: look('land-outline', 4, colors.primary, 3, colors.landFill),
  landOnSatellite: look('land-outline', 4, colors.surface, 3, colors.landFill),
  estimate: look('estimate-radius', 3, colors.notice, 1.5, colors.estimateFill),
  position: look('position-radius', 5, colors.positionHalo, 1, colors.positionHalo),
};
