import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import sharp, { type Sharp } from "sharp";
import { FONT_PATH, PAGE, type PageText } from "./fileBuilders.ts";

interface PhotoOptions {
  skewDegrees?: number;
  shadowOpacity?: number;
  isDarkMode?: boolean;
  heightPixels?: number;
}

const PAPER_SCALE = 0.88;

/** Draws `page` as a slightly blurred sheet of paper on a desk. */
export function createPhoto(page: PageText[], options: PhotoOptions = {}): Sharp {
  const { skewDegrees = 0, shadowOpacity = 0, isDarkMode = false, heightPixels = 2000 } = options;
  if (!GlobalFonts.has("Statement")) GlobalFonts.registerFromPath(FONT_PATH, "Statement");
  const scale = heightPixels / PAGE.height;
  const canvas = createCanvas(Math.round(PAGE.width * scale), heightPixels);
  const context = canvas.getContext("2d");
  context.fillStyle = isDarkMode ? "#111" : "#6b4a2f";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((skewDegrees * Math.PI) / 180);
  context.scale(scale * PAPER_SCALE, scale * PAPER_SCALE);
  context.translate(-PAGE.width / 2, -PAGE.height / 2);
  context.fillStyle = isDarkMode ? "#111" : "#f0ede4";
  context.fillRect(0, 0, PAGE.width, PAGE.height);

  context.fillStyle = isDarkMode ? "#eee" : "#222";
  for (const { text, x, y, fontSize = PAGE.fontSize } of page) {
    context.font = `${fontSize}px Statement`;
    context.textAlign = x < 0 ? "right" : "left";
    context.fillText(text, Math.abs(x), y);
  }

  const shadow = context.createLinearGradient(250, 300, 330, 340);
  shadow.addColorStop(0, "rgba(0, 0, 0, 0)");
  shadow.addColorStop(1, `rgba(0, 0, 0, ${shadowOpacity})`);
  context.fillStyle = shadow;
  context.fillRect(0, 0, PAGE.width, PAGE.height);
  return sharp(canvas.toBuffer("image/jpeg")).blur(0.7);
}
