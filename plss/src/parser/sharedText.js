// The app's shared message: the land's wording, its county, "MTRS: …", cautions, a point and a link.
const MTRS_LINE = /^MTRS: /;
const LINK_LINE = /^https:\/\/www\.google\.com\/maps\/search\/\S+$/;
const POINT_LINE = /^(?:Searched point|Point): (.+)/;
const CENTER_LINE = /^(?:Centre|Called point): /;

/** Of one message's lines, the wording of its land with any point that it was shared from. */
function landOfMessage(lines) {
  const wording = lines
    .slice(
      0,
      lines.findIndex((line) => MTRS_LINE.test(line)),
    )
    .filter((line) => ![LINK_LINE, POINT_LINE, CENTER_LINE].some((form) => form.test(line)));
  const point = lines.map((line) => POINT_LINE.exec(line)?.[1]).find(Boolean);
  return [wording.join(', '), point].filter(Boolean).join('\n');
}

/**
 * Reduces the app's own shared message to the land that it names. Its MTRS only sums that land up,
 * and its cautions quote words that must not be read again. Other text is returned as it is.
 */
export function unshare(text) {
  if (!text.includes('MTRS: ')) return text;
  const lines = text.split(/\s*\n\s*/);
  const isShare =
    lines.findIndex((line) => MTRS_LINE.test(line)) > 0 &&
    lines.filter((line) => MTRS_LINE.test(line)).length === 1 &&
    lines.some((line) => LINK_LINE.test(line));
  return isShare ? landOfMessage(lines) : text;
}

/** The link of a message that shares a position with no land. Other text is returned as it is. */
export function unshareFix(text) {
  if (!text.includes('Point: ') || text.includes('MTRS: ')) return text;
  const [link, point] = text.trim().split(/\s*\n\s*/);
  return LINK_LINE.test(link) && POINT_LINE.test(point) ? link : text;
}
