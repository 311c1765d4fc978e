.watch-preview {
  display: grid;
  justify-self: center;
  gap: 8px;
  width: 200px;
  padding: 18px;
  border-radius: 40px;
  color-scheme: dark;
  color: #dce3e0;
  background: #000;
}
.widget-preview {
  padding: 14px;
  border-radius: 22px;
  background: light-dark(#f1f3f1, #0b0f0e);
}
.watch-faces,
.snapshot-time-axis,
.snapshot-value-axis {
  display: flex;
  justify-content: space-between;
}
.snapshot-value-axis {
  flex-direction: column;
}
#dev-panel .watch-preview .watch-faces button {
  padding: 0;
  border: 0;
  background: none;
}
.watch-faces button:active {
  opacity: 0.6;
}

.snapshot {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 12px;
}
.snapshot[data-stale='true'] {
  color: light-dark(#525e5a, #9ba8a3);
  filter: grayscale(1);
}
.snapshot strong {
  display: block;
  font-size: 30px;
  line-height: 1.1;
}
.snapshot > p {
  width: 100%;
}
.snapshot-graph {
  display: grid;
  flex: 1 150px;
  grid-template: 60px auto / minmax(0, 1fr) auto;
  gap: 2px 4px;
  color: light-dark(#525e5a, #9ba8a3);
  font-size: 9px;
}
.snapshot-graph svg {
  width: 100%;
  height: 100%;
  overflow: visible;
}
.snapshot-graph rect {
  fill: light-dark(#f8e8cf, #352814);
  shape-rendering: crispedges;
}
.snapshot-graph path {
  fill: none;
  stroke: light-dark(#0a6657, #72c7b1);
  stroke-width: 2.5;
  vector-effect: non-scaling-stroke;
}
