.fake-camera,
.fake-signature-pad,
.fake-pdf {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.fake-camera {
  object-fit: cover;
}

.fake-signature-pad {
  cursor: crosshair;
  touch-action: none;
}

.fake-pdf p {
  padding: 48px 20px;
  font:
    15px Inter-Regular,
    sans-serif;
  text-align: center;
}

.fake-date-input {
  height: 56px;
  padding: 0 16px;
  border: 1px solid gray;
  border-radius: 14px;
  font:
    17px Inter-Medium,
    sans-serif;
}
