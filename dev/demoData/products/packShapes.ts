const CONTAINER_STYLE = 'fill="url(#container)" stroke="#C9CEDB" stroke-width="2"';

const drawBlister = (drawDose: (x: number, y: number) => string): string => {
  const doses = [-205, -152, -99, -46].flatMap(y => [-32, 32].map(x => drawDose(x, y)));
  return `<g transform="rotate(7)">
    <rect x="-70" y="-246" width="140" height="240" rx="16" fill="url(#foil)" stroke="#B5BCCC" stroke-width="2"/>
    ${doses.join('')}
  </g>`;
};

/** SVG of what stands beside the carton. The origin is the centre of its base. */
export const PACK_SHAPES = {
  tablet: drawBlister(
    (x, y) => `<circle cx="${x + 1}" cy="${y + 3}" r="21" fill="#A5ADC0"/>
      <circle cx="${x}" cy="${y}" r="20" fill="#FFF"/>
      <path d="M${x - 11} ${y + 7}l22 -14" stroke="#D5D9E4" stroke-width="3" stroke-linecap="round"/>`,
  ),
  capsule: drawBlister(
    (x, y) => `<g transform="translate(${x} ${y}) rotate(-35)">
      <rect x="-27" y="-8" width="52" height="23" rx="11" fill="#A5ADC0"/>
      <rect x="-26" y="-11" width="52" height="22" rx="11" fill="#FFF"/>
      <path d="M0 -11h15a11 11 0 0 1 0 22h-15z" fill="currentColor"/>
    </g>`,
  ),
  tube: `<rect x="-34" y="-48" width="68" height="48" rx="8" fill="currentColor"/>
    <path d="M-62 -270h124l-22 210q-2 14 -16 14h-48q-14 0 -16 -14z" ${CONTAINER_STYLE}/>
    <path d="M-54 -200h108l-8 76h-92z" fill="currentColor"/>
    <path d="M-60 -256h120" stroke="#C9CEDB" stroke-width="3"/>`,
  bottle: `<path d="M-24 -216h48v18q38 12 38 52v126q0 20 -20 20h-84q-20 0 -20 -20v-126q0 -40 38 -52z" fill="#7A431B"/>
    <rect x="-33" y="-256" width="66" height="44" rx="8" ${CONTAINER_STYLE}/>
    <rect x="-62" y="-136" width="124" height="104" fill="url(#container)"/>
    <rect x="-62" y="-72" width="124" height="40" fill="currentColor"/>`,
  spray: `<path d="M-9 -246q9 -12 18 0l9 78h-36z" ${CONTAINER_STYLE}/>
    <rect x="-26" y="-160" width="52" height="38" ${CONTAINER_STYLE}/>
    <rect x="-48" y="-172" width="96" height="16" rx="8" ${CONTAINER_STYLE}/>
    <rect x="-50" y="-126" width="100" height="126" rx="20" ${CONTAINER_STYLE}/>
    <rect x="-50" y="-90" width="100" height="56" fill="currentColor"/>`,
  inhaler: `<rect x="-42" y="-246" width="56" height="70" rx="12" fill="url(#foil)" stroke="#B5BCCC" stroke-width="2"/>
    <path d="M-52 -196h76v128h30v68h-76q-30 0 -30 -30z" fill="currentColor"/>
    <rect x="-40" y="-180" width="10" height="130" rx="5" fill="#FFF" opacity="0.3"/>
    <rect x="46" y="-72" width="40" height="72" rx="10" ${CONTAINER_STYLE}/>`,
};

export type PackShape = keyof typeof PACK_SHAPES;
