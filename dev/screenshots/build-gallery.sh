#!/bin/sh
# Builds the contact sheets in docs/images from dist/screenshots. Requires ImageMagick.
set -e
mkdir -p docs/images

# Usage: build_sheet OUTPUT_NAME COLUMN_COUNT SCREENSHOT_NAME...
build_sheet() {
  output_path="docs/images/$1.jpg"
  column_count=$2
  shift 2
  for name in "$@"; do
    convert "dist/screenshots/$name.390.png" -alpha set \
      \( -size 390x844 xc:none -draw 'roundrectangle 0,0 389,843 40,40' \) \
      -compose DstIn -composite -compose Over \
      -fill none -stroke '#3a3a3a' -draw 'roundrectangle 0,0 389,843 40,40' miff:-
  done | montage - -tile "${column_count}x" -geometry +14+18 -background '#050505' \
    -strip -sampling-factor 4:4:4 -quality 78 "$output_path"
}

build_sheet overview 4 welcome home-due call client
build_sheet onboarding 5 sign-up profile-setup application-uploading application-photo-guide \
  application-status-in-review
build_sheet bookings 5 requests schedule booking-requested availability chat
build_sheet session 5 call-prejoin call-waiting call-warning call-sheet-kit post-session-empty
build_sheet practice 5 clients client-editor earnings profile notifications
build_sheet director 5 director-queue director-review director-pros-flagged support-inbox \
  director-ticket
build_sheet states 5 home-new requests-empty clients-loading schedule-error requests-offline
