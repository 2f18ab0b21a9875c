/* The colours are the theme's, set as variables on the map's element. */
.kw-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--ground);
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}
.kw-map.kw-sea {
  background: var(--sea);
}
.kw-grid {
  background-image:
    linear-gradient(var(--grid) 1px, transparent 1px),
    linear-gradient(90deg, var(--grid) 1px, transparent 1px);
  background-size: 64px 64px;
}

.kw-pin {
  position: absolute;
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  font: inherit;
  cursor: pointer;
  contain: layout style;
  translate: -50% -50%;
}
.kw-pin-body {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 2px;
  box-sizing: border-box;
  border: 2px solid var(--rim);
  border-radius: 44px;
  font-size: 13px;
  font-weight: 700;
  white-space: nowrap;
}
.kw-pin:active .kw-pin-body {
  scale: 0.92;
}
.kw-pin:focus-visible .kw-pin-body {
  outline: 3px solid var(--text);
}
.kw-bubble {
  align-items: end;
  padding-bottom: 6px;
  translate: -50% -100%;
}
.kw-bubble .kw-pin-body {
  padding: 0 8px;
  box-shadow: 0 2px 5px rgb(0 0 0 / 22%);
}
.kw-bubble .kw-pin-body::after {
  content: '';
  position: absolute;
  bottom: -6.5px;
  left: calc(50% - 5px);
  width: 8px;
  height: 8px;
  border: solid var(--rim);
  border-width: 0 2px 2px 0;
  border-bottom-right-radius: 2px;
  background: inherit;
  rotate: 45deg;
}
.kw-dot .kw-pin-body {
  border-color: var(--brand);
}
.kw-quiet .kw-pin-body {
  border-width: 1px;
  font-size: 11px;
}
.kw-cluster .kw-pin-body {
  font-size: 12px;
  box-shadow: 0 2px 5px rgb(0 0 0 / 22%);
}
.kw-pin-body:not([data-glyphs=''])::before {
  content: attr(data-glyphs);
  font: 14px/1 MaterialDesignIcons;
  letter-spacing: 1px;
}
.leaflet-zoom-anim .kw-pin {
  transition: transform 0.25s cubic-bezier(0, 0, 0.25, 1);
}

.kw-position,
.kw-destination {
  position: absolute;
  width: 12px;
  height: 12px;
  border: 3px solid var(--white);
  border-radius: 50%;
  background: var(--mark);
  box-shadow: 0 0 0 8px color-mix(in srgb, var(--mark) 18%, transparent);
  translate: -50% -50%;
}
.kw-position {
  --mark: var(--position);
}
.kw-destination {
  --mark: var(--red);
}

.kw-name {
  position: absolute;
  color: var(--faint);
  font-size: 11px;
  white-space: nowrap;
  text-shadow:
    0 0 2px var(--white),
    0 0 3px var(--white);
  translate: -50% -50%;
}
.kw-town {
  font-size: 12px;
  font-weight: 600;
}
.kw-city {
  color: var(--text);
  font-size: 13px;
  font-weight: 600;
}
.kw-district {
  font-style: italic;
}
.kw-walk {
  color: var(--brand);
  translate: -50% -100%;
}

.kw-map .leaflet-bottom .leaflet-control-scale {
  margin: 0 0 calc(var(--covered-bottom) + 6px) 20px;
}
.kw-map .leaflet-control-scale-line {
  padding: 0 4px 1px;
  border-color: var(--faint);
  border-width: 0 1px 1px;
  background: none;
  color: var(--faint);
  text-shadow: none;
}
