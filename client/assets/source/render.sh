#!/bin/sh
# Redraws the icon, splash and favicon from mark.svg. Needs ImageMagick.
set -e
cd "$(dirname "$0")"

draw() {
  convert -background none -density 1200 mark.svg -resize "$2" \
    -background "$4" -gravity center -extent "$3x$3" -depth 8 -strip "../$1"
}

draw icon.png 600 1024 '#8A2332'
# Android may crop to a circle 61% as wide as the picture.
draw adaptive-icon.png 460 1024 none
draw splash-icon.png 640 1024 none
draw favicon.png 48 64 '#8A2332'
