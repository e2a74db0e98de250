// The signature pad of an agreement's link page. It keeps its drawing in the form as a PNG data URL.
const pad = document.getElementById("pad");

if (pad) {
  const input = document.querySelector("[name=signature]");
  const clearButton = document.getElementById("clear");
  const context = pad.getContext("2d");
  Object.assign(context, { lineWidth: 6, lineCap: "round", lineJoin: "round" });
  let previousPoint = null;

  const getPoint = (event) => [
    (event.offsetX * pad.width) / pad.clientWidth,
    (event.offsetY * pad.height) / pad.clientHeight,
  ];

  const extendStroke = (event) => {
    if (!previousPoint || !event.isPrimary) return;
    const point = getPoint(event);
    context.beginPath();
    context.moveTo(...previousPoint);
    context.lineTo(...point);
    context.stroke();
    previousPoint = point;
  };

  pad.addEventListener("pointerdown", (event) => {
    if (!event.isPrimary) return;
    pad.setPointerCapture(event.pointerId);
    previousPoint = getPoint(event);
    extendStroke(event);
    document.getElementById("signature-error")?.remove();
  });
  pad.addEventListener("pointermove", extendStroke);
  for (const type of ["pointerup", "pointercancel"]) {
    pad.addEventListener(type, () => {
      previousPoint = null;
      input.value = pad.toDataURL("image/png");
    });
  }

  clearButton.hidden = false;
  clearButton.addEventListener("click", () => {
    context.clearRect(0, 0, pad.width, pad.height);
    input.value = "";
  });

  // A refused form comes back with its drawing.
  if (input.value.startsWith("data:image/png")) {
    const drawing = new Image();
    drawing.addEventListener("load", () => context.drawImage(drawing, 0, 0));
    drawing.src = input.value;
  }
}
