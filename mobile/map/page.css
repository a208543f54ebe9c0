@import 'leaflet/dist/leaflet.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

#map {
  background: var(--land);
  font-family: -apple-system, Roboto, Arial, sans-serif;
}

.route-casing {
  stroke: var(--surface);
}

.route {
  stroke: var(--link);
}

.marker {
  position: relative;
  box-sizing: border-box;
  width: 38px;
  height: 38px;
  margin: 3px;
  padding: 7px;
  border: 3px solid var(--onPrimary);
  border-radius: 50%;
  background: var(--accent);
  fill: var(--onAccent);
  box-shadow: 0 2px 6px rgb(0 0 0 / 30%);
}

.marker svg {
  display: block;
}

.marker-shop {
  background: var(--primary);
  fill: var(--onPrimary);
}

.marker-dot {
  width: 16px;
  height: 16px;
  margin: 4px;
  padding: 0;
  border-width: 2px;
}

.marker-dot svg {
  display: none;
}

.marker-selected {
  border-color: var(--accent);
  transform: scale(1.18);
}

.marker-label {
  position: absolute;
  top: calc(100% + 6px);
  left: 50%;
  max-width: 120px;
  padding: 2px 8px;
  overflow: hidden;
  border: 1px solid var(--borderStrong);
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
  color: var(--text);
  font-size: 12px;
  font-weight: 700;
  text-overflow: ellipsis;
  white-space: nowrap;
  transform: translateX(-50%);
  pointer-events: none;
}

/* The element is the dot at the center of the map; its image stands on that dot. */
.pin {
  position: fixed;
  top: 50%;
  left: 50%;
  z-index: 1000;
  width: 12px;
  height: 6px;
  margin: -3px -6px;
  border-radius: 50%;
  background: var(--text);
  pointer-events: none;
}

.pin svg {
  position: absolute;
  bottom: 2px;
  left: -14px;
  width: 40px;
  height: 52px;
  filter: drop-shadow(0 2px 3px rgb(0 0 0 / 35%));
}

.pin path {
  fill: var(--primary);
  stroke: var(--onPrimary);
  stroke-width: 2.5;
  stroke-linejoin: round;
}

.pin circle {
  fill: var(--accent);
}

.pin-dragging svg {
  transform: translateY(-10px);
}

@media (prefers-reduced-motion: no-preference) {
  .pin svg {
    transition: transform 150ms;
  }
}
