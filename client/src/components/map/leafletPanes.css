/*
 * What Leaflet needs for panes, shapes and markers, which are all that the web map uses. Its own
 * stylesheet also names images for controls and pins, which Metro cannot bundle from CSS.
 */

.leaflet-container {
  overflow: hidden;
  font:
    0.75rem/1.5 'Helvetica Neue',
    Arial,
    Helvetica,
    sans-serif;
  touch-action: none;
  -webkit-tap-highlight-color: transparent;
}

.leaflet-pane,
.leaflet-pane > svg,
.leaflet-marker-icon,
.leaflet-zoom-box {
  position: absolute;
  top: 0;
  left: 0;
}

.leaflet-pane {
  z-index: 400;
}

.leaflet-marker-pane {
  z-index: 600;
}

.leaflet-zoom-animated {
  transform-origin: 0 0;
}

.leaflet-pane > svg path,
.leaflet-marker-icon {
  pointer-events: none;
  user-select: none;
}

.leaflet-pane > svg path.leaflet-interactive,
.leaflet-marker-icon.leaflet-interactive {
  pointer-events: auto;
  cursor: pointer;
}

.leaflet-grab {
  cursor: grab;
}

.leaflet-dragging .leaflet-grab,
.leaflet-dragging .leaflet-interactive {
  cursor: grabbing;
}

/* Drawn while dragging with Shift held. */
.leaflet-zoom-box {
  z-index: 800;
  box-sizing: border-box;
  border: 2px dotted;
}
