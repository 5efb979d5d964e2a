// Drawn stand-ins for photos, which the real model reads correctly. Each is SVG, for `sharp`.

const svg = (width: number, height: number, shapes: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <linearGradient id="shade">
      <stop stop-opacity=".22"/><stop offset=".4" stop-opacity="0"/><stop offset="1" stop-opacity=".28"/>
    </linearGradient>${shapes}
  </svg>`;

const shaded = (path: string, fill: string) =>
  `<path d="${path}" fill="${fill}"/><path d="${path}" fill="url(#shade)"/>`;

const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join("");

export interface OutfitColours {
  dress?: string;
  wall?: string;
  skin?: string;
}

/** A woman in a dress, red unless told otherwise, standing before a wall. 768 by 1024. */
export function outfitPicture({
  dress = "#c01f2a",
  wall = "#d9d2c3",
  skin = "#c68e6a",
}: OutfitColours = {}): string {
  const limb = (path: string, width: number) =>
    `<path d="${path}" fill="none" stroke="${skin}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
  const pleat = (index: number) =>
    `<path d="M${335 + index * 14} 430L${245 + index * 40} 755" stroke="#000" stroke-opacity=".16" stroke-width="5"/>`;
  return svg(
    768,
    1024,
    `<path d="M0 0h768v1024H0z" fill="${wall}"/>
    ${shaded("M0 880h768v144H0z", "#9a8a76")}
    <path d="M0 862h768v18H0z" fill="#f2efe8"/>
    <path d="M322 130c0-95 124-95 124 0l14 110H308z" fill="#35241b"/>
    ${limb("M350 740l4 200M418 740l-4 200", 38)}
    ${limb("M302 260l-34 140-22 130M466 260l34 140 22 130", 30)}
    ${limb("M384 170v80", 44)}
    <ellipse cx="384" cy="140" rx="44" ry="56" fill="${skin}"/>
    <path d="M360 132h14m20 0h14M372 168q12 8 24 0" fill="none" stroke="#35241b" stroke-width="5"/>
    ${shaded("M350 222q34 50 68 0l56 18 28 86-42 12-12-30-10 112 116 330q-170 44-340 0l116-330-10-112-12 30-42-12 28-86z", dress)}
    ${repeat(8, pleat)}
    <path d="M329 408h110v20H329z" fill-opacity=".3"/>
    <path d="M334 935h40v36h-62zM394 935h40l22 36h-62z" fill="#26211f"/>`
  );
}

/** A plank-topped pine table on turned white legs, in a bare room. 1024 by 768. */
export function farmhouseTablePicture(): string {
  const leg = (x: number, y: number, scale: number) =>
    `<g transform="translate(${x} ${y}) scale(${scale})">${shaded(
      "M-30 0h60v80l-12 8 12 12-12 12c34 40 4 110-2 170l8 10-8 10-4 34h-24l-4-34-8-10 8-10c-6-60-36-130-2-170l-12-12 12-12-12-8z",
      "#f3eee2"
    )}</g>`;
  const plank = (index: number) => {
    const [top, inset] = [230 + index * 20, 200 - index * 24];
    const fill = index % 2 ? "#8f6238" : "#a07144";
    return `<path d="M${inset} ${top}H${1024 - inset}l24 20H${inset - 24}z" fill="${fill}" stroke="#4f341c" stroke-width="2"/>`;
  };
  const grain = (index: number) =>
    `<path d="M${210 + ((index * 173) % 440)} ${235 + index * 3}q90 -4 170 1" fill="none" stroke="#5d3d20" stroke-opacity=".5"/>`;
  return svg(
    1024,
    768,
    `<path d="M0 0h1024v768H0z" fill="#e6e2d8"/>
    ${repeat(7, (index) => `<path d="M0 ${index * 72}h1024" stroke="#c9c3b5" stroke-width="3"/>`)}
    ${shaded("M0 500h1024v268H0z", "#b9a588")}
    ${leg(260, 320, 0.8)}${leg(764, 320, 0.8)}
    ${shaded("M140 355h744v62H140z", "#ece6d8")}
    ${leg(160, 355, 1)}${leg(864, 355, 1)}
    ${repeat(5, plank)}${repeat(34, grain)}
    ${shaded("M80 330h864v30H80z", "#7a5230")}`
  );
}
