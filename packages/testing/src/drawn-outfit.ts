/** An SVG, 3 by 4, of a woman in a long dress against a wall. Render it with sharp. */
export function drawOutfit(dress = "#B3202C"): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 300 400">
    <rect width="300" height="400" fill="#D9D6CF"/>
    <rect y="360" width="300" height="40" fill="#A39A8C"/>
    <path d="M126 52q0-34 24-34t24 34l4 36h-56z" fill="#3A271B"/>
    <g fill="#C9926E" stroke="#C9926E" stroke-linecap="round">
      <ellipse cx="150" cy="50" rx="16" ry="21"/>
      <path d="M150 66v24M122 94h56M118 96l-16 62-4 52M182 96l16 62 4 52M138 330v44M162 330v44" stroke-width="13" fill="none"/>
    </g>
    <path d="M122 86h12l16 26 16-26h12q8 36-6 70 30 80 44 184-66 18-132 0 14-104 44-184-14-34-6-70z" fill="${dress}"/>
    <path d="M128 158h44M140 170l-22 168M150 170v174M160 170l22 168" stroke="#000" stroke-opacity=".2" stroke-width="3"/>
  </svg>`);
}
