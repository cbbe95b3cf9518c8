/* A hidden toast lies below the window. Without this, scrolling into view can shift the whole page. */
#root {
  overflow: clip;
}
