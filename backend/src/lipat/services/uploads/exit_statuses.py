"""The exit statuses with which `converter` refuses an image."""

UNREADABLE_STATUS = 3
TOO_MANY_PIXELS_STATUS = 4

ERROR_CODE_BY_STATUS = {UNREADABLE_STATUS: "photo_unreadable", TOO_MANY_PIXELS_STATUS: "photo_too_many_pixels"}
