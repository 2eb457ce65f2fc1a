import type {Hue} from '../../../src/shared/theme/hues';

type DemoArticle = {title: string; hue: Hue; motifSvg: string; bodyHtml: string};

/** Each motif is drawn around the origin, in white and `currentColor`. */
export const DEMO_ARTICLES: DemoArticle[] = [
  {
    title: 'Nachts zur Apotheke: So läuft der Notdienst ab',
    hue: 'indigo',
    motifSvg: `<path d="M20-150A150 150 0 1 0 150 40A125 125 0 0 1 20-150Z" fill="#fff"/>
      <path d="M115-120v90M70-75h90" stroke="currentColor" stroke-width="32"/>`,
    bodyHtml: `<p>Außerhalb der Öffnungszeiten wechseln sich die Apotheken einer Region ab. Die Tür bleibt dann meist geschlossen: Sie klingeln und werden an einer Klappe bedient.</p>
      <h2>Vorher anrufen</h2><p>Ein kurzer Anruf klärt, ob Ihr Medikament vorrätig ist. Nehmen Sie Rezept und Gesundheitskarte mit.</p>
      <h2>Wenn es nicht warten kann</h2><p>Bei Lebensgefahr wählen Sie 112. Den ärztlichen Bereitschaftsdienst erreichen Sie unter 116117.</p>`,
  },
  {
    title: 'Hausapotheke: Einmal im Jahr aufräumen',
    hue: 'teal',
    motifSvg: `<rect x="-60" y="-140" width="120" height="90" rx="24" stroke="currentColor" stroke-width="20"/>
      <rect x="-180" y="-90" width="360" height="230" rx="44" fill="#fff"/>
      <path d="M0-25v100M-50 25h100" stroke="currentColor" stroke-width="36"/>`,
    bodyHtml: `<p>Arzneimittel lagern am besten kühl, trocken und für Kinder unerreichbar. Flur oder Schlafzimmer eignen sich besser als Bad und Küche.</p>
      <h2>Das lohnt sich zu prüfen</h2><ul><li>Ist das Verfallsdatum überschritten?</li><li>Steht auf Tropfen und Säften der Tag des Anbruchs?</li><li>Liegt jeder Packung ihr Beipackzettel bei?</li></ul>`,
  },
  {
    title: 'Blutdruck zu Hause richtig messen',
    hue: 'red',
    motifSvg: `<path d="M0 150C-260-10-150-220 0-90C150-220 260-10 0 150Z" fill="#fff"/>
      <path d="M-110 0h55l28-50 45 105 28-55h64" stroke="currentColor" stroke-width="18"/>`,
    bodyHtml: `<p>Ein einzelner Wert sagt wenig. Aussagekräftiger ist eine Reihe von Messungen, morgens und abends zur gleichen Zeit.</p>
      <h2>In drei Schritten</h2><ol><li>Fünf Minuten ruhig sitzen.</li><li>Die Manschette auf Herzhöhe anlegen.</li><li>Während der Messung nicht sprechen.</li></ol><p>Bringen Sie Ihre Werte zum nächsten Arzttermin mit.</p>`,
  },
  {
    title: 'Impfpass prüfen: Wann war die letzte Auffrischung?',
    hue: 'yellow',
    motifSvg: `<g transform="rotate(-30)"><rect x="-200" y="-70" width="400" height="140" rx="70" fill="#fff"/>
      <rect x="-65" y="-50" width="130" height="100" rx="20" fill="currentColor"/>
      <path d="M-140-20h0m0 40h0m35-20h0M140-20h0m0 40h0m-35-20h0" stroke="currentColor" stroke-width="14"/></g>`,
    bodyHtml: `<p>Manche Impfungen werden auch im Erwachsenenalter aufgefrischt, gegen Tetanus und Diphtherie etwa alle zehn Jahre. Über so lange Zeit gerät ein Termin leicht in Vergessenheit.</p>
      <p>Ihre Arztpraxis sieht den Impfpass mit Ihnen durch und sagt Ihnen, was ansteht.</p>`,
  },
  {
    title: 'Tabletten teilen: Nicht jede Kerbe ist eine Bruchrille',
    hue: 'blue',
    motifSvg: `<g transform="rotate(20)" fill="#fff"><path d="M-16-150a140 140 0 0 0 0 280Z"/><path d="M16-130a140 140 0 0 1 0 280Z" fill="currentColor"/></g>`,
    bodyHtml: `<p>Einige Tabletten haben einen Überzug, der den Wirkstoff schützt oder langsam freigibt. Geteilt wirken sie anders als vorgesehen.</p>
      <p>Ob sich eine Tablette in gleiche Dosen teilen lässt, steht im Beipackzettel. Fragen Sie im Zweifel in der Apotheke nach.</p>`,
  },
  {
    title: 'Mit Medikamenten auf Reisen',
    hue: 'orange',
    motifSvg: `<path d="M-45-80v-80h90v80M-70 150v15M70 150v15" stroke="currentColor" stroke-width="20"/>
      <rect x="-120" y="-90" width="240" height="240" rx="40" fill="#fff"/>
      <path d="M-50-30v120M0-30v120M50-30v120" stroke="currentColor" stroke-width="14"/>`,
    bodyHtml: `<p>Was Sie täglich brauchen, gehört ins Handgepäck, mit einer Reserve für einige Tage. Ein aktueller Medikationsplan hilft, falls Sie unterwegs ärztlichen Rat brauchen.</p>
      <h2>Andere Zeitzone</h2><p>Besprechen Sie vor einer Fernreise, wie Sie Ihre Einnahmezeiten anpassen.</p>`,
  },
  {
    title: 'Warum ein Glas Wasser zur Tablette gehört',
    hue: 'magenta',
    motifSvg: `<path d="M-110-140h220l-28 280h-164Z" fill="#fff" stroke="#fff" stroke-width="24"/>
      <path d="M-88-40q44-28 88 0t88 0l-18 165h-140Z" fill="currentColor"/>`,
    bodyHtml: `<p>Mit reichlich Wasser und aufrechtem Oberkörper gelangt eine Tablette zügig in den Magen. Milch, Kaffee oder Grapefruitsaft können die Wirkung mancher Mittel verändern.</p>
      <p>Ob Sie ein Mittel vor, zu oder nach dem Essen einnehmen, steht im Beipackzettel.</p>`,
  },
  {
    title: 'Pollenzeit: Kleine Gewohnheiten, die entlasten',
    hue: 'green',
    motifSvg: `${[0, 60, 120].map(angle => `<ellipse rx="160" ry="52" transform="rotate(${angle})" fill="#fff"/>`).join('')}
      <circle r="52" fill="currentColor"/>`,
    bodyHtml: `<p>Hasel und Erle blühen in milden Wintern schon im Januar. Wer abends die Haare wäscht und getragene Kleidung nicht im Schlafzimmer ablegt, nimmt weniger Pollen mit ins Bett.</p>
      <p>Lassen Sie anhaltende Beschwerden ärztlich abklären.</p>`,
  },
];
