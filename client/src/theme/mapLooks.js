import { colors } from './colors';

const look = (name, level, stroke, width, rest) => ({ name, level, stroke, width, ...rest });

// Android draws every filled shape at level 0, whatever it is told, so that is the land's level.
const land = (name, stroke, rest) => look(name, 0, stroke, 3, { fill: colors.landFill, ...rest });

const byGround = (lookIn, onRoadMap) => ({
  road: lookIn(onRoadMap),
  satellite: lookIn(colors.surface),
});

/** How each kind of shape is painted. A higher level lies on top. */
export const looks = {
  bareCounties: look('county-lines', -4, colors.countyLine, 0.6, { fill: colors.surface }),
  counties: byGround((color) => look('county-lines', -4, color, 1), colors.countyLine),
  sections: byGround((color) => look('section-lines', -3, color, 1.25), colors.sectionLine),
  quarters: byGround(
    (color) => look('quarter-lines', -2, color, 0.75, { dashed: true }),
    colors.primary,
  ),
  estimate: look('estimate-radius', -1, colors.notice, 1.5, { fill: colors.estimateFill }),
  land: byGround((color) => land('land-outline', color), colors.primary),
  within: byGround((color) => land('within-outline', color, { dashed: true }), colors.primary),
  position: look('position-radius', 2, colors.positionHalo, 1, { fill: colors.positionHalo }),
};
