/*
 * On a phone a covered screen keeps its layout. In a browser the navigator sets `display: none`, so
 * FlashList would measure each row as 0 pixels high and then mount all of them.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
