#!/usr/bin/env bash
# Renders the PNG files of this directory from logo.svg. Requires rsvg-convert (librsvg).
set -euo pipefail
cd "$(dirname "$0")"

# Centres a logo of logo_size pixels on a square of image_size pixels.
render_icon() {
  local output_file=$1 image_size=$2 logo_size=$3 background_color=${4:-transparent}
  local margin=$(((image_size - logo_size) / 2))
  rsvg-convert --page-width "$image_size" --page-height "$image_size" --width "$logo_size" --height "$logo_size" \
    --left "$margin" --top "$margin" --background-color "$background_color" --output "$output_file" logo.svg
}

render_icon icon.png 1024 580 '#D62828'
# Android's launcher masks keep a circle of 66/108 of the image, which must contain the logo's corners.
render_icon adaptive-icon.png 1024 372
render_icon monochrome-icon.png 1024 372
render_icon notification-icon.png 96 80
# Android 12 masks the splash icon with a circle.
render_icon splash-icon.png 1024 640
