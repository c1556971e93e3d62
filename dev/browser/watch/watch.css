.watch {
  display: grid;
  flex: 1;
  gap: 10px;
  place-content: center;
  background: #1c1c24;
  color: #f5f5f7;
  font:
    13px/17px system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  accent-color: #ff6b2c;
}
.watch * {
  box-sizing: border-box;
  margin: 0;
}
.watch label {
  display: flex;
  justify-content: space-between;
  padding: 0 16px;
}
.watch-face {
  display: flex;
  flex-direction: column;
  width: 216px;
  height: 260px;
  padding: 12px;
  border: 6px solid #3a3a40;
  border-radius: 52px;
  background: #000;
  text-align: center;
}
.watch-face header {
  display: flex;
  gap: 14px;
  justify-content: center;
  height: 24px;
  font-size: 20px;
  font-weight: 700;
  line-height: 24px;
}
.watch-face h1,
.watch-place {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.watch-face h1 {
  font-size: 15px;
  font-weight: 700;
  line-height: 20px;
}
.watch-face p {
  color: #8e8e93;
}
.watch-face strong {
  color: #f5f5f7;
  font-size: 36px;
  font-weight: 800;
  line-height: 42px;
}
.watch-face strong[data-long="true"] {
  font-size: 20px;
}
.watch-face .watch-hint {
  color: #f5f5f7;
}
.watch-face [role="status"] {
  height: 19px;
  font-size: 11px;
}
.watch-face [role="timer"],
.watch-face [data-mine="true"] {
  color: #ff6b2c;
}
.watch-face button {
  border: 0;
  flex: none;
  height: 46px;
  border-radius: 23px;
  background: #ff6b2c;
  color: #0a0a0f;
  font-size: 17px;
  font-weight: 700;
}
.watch-face button:disabled,
.watch-face button:active {
  opacity: 0.4;
}
.watch-words {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
}
.watch-heart::before {
  content: "♥ ";
  color: #ff453a;
}
.watch-face[data-rested="true"] {
  animation: watch-tap 80ms 4;
}
.watch-face[data-rested="true"] [role="timer"] {
  color: #30d158;
}
@keyframes watch-tap {
  50% {
    translate: 3px;
  }
}
