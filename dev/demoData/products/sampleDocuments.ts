import type {EverydayProduct} from './everydayProducts';

const SAMPLE_NOTICE = `<p><strong>Beispieltext.</strong> Produkt und Hersteller sind erfunden.
  Dieser Text ist keine medizinische Information.</p>`;

const createFactTable = (product: EverydayProduct): string => `
  <table>
    <tr><th>Wirkstoff</th><td>${product.substance}</td></tr>
    <tr><th>Stärke</th><td>${product.strength}</td></tr>
    <tr><th>Form</th><td>${product.form}</td></tr>
    <tr><th>Packung</th><td>${product.packSize}</td></tr>
  </table>`;

export const createSampleLeaflet = (product: EverydayProduct): string => `
  ${SAMPLE_NOTICE}
  <h2>1. Wofür wird es angewendet?</h2>
  <p>${product.name} enthält ${product.substance} und wird bei ${product.purpose} angewendet.</p>
  <h2>2. Was ist vorher zu beachten?</h2>
  <p>Lassen Sie sich in der Arztpraxis oder Apotheke beraten, wenn Sie</p>
  <ul>
    <li>schon einmal allergisch auf ${product.substance} reagiert haben,</li>
    <li>schwanger sind oder stillen,</li>
    <li>eine Erkrankung der Leber oder der Nieren haben.</li>
  </ul>
  <h3>Andere Arzneimittel</h3>
  <p>Zeigen Sie bei der Beratung Ihre Medikationsliste. Auch rezeptfreie Mittel gehören dazu.</p>
  <h2>3. Wie wird es angewendet?</h2>
  <p>${product.advice}</p>
  <p>Ein echter Beipackzettel nennt hier die Dosierung. Dieses Beispiel enthält keine.</p>
  <h3>Eine Anwendung vergessen</h3>
  <p>Fragen Sie in Ihrer Apotheke, bevor Sie eine Dosis nachholen.</p>
  <h2>4. Welche Nebenwirkungen gibt es?</h2>
  <p>Ein echter Beipackzettel ordnet die Nebenwirkungen nach diesen Häufigkeiten:</p>
  <table>
    <tr><th>Sehr häufig</th><td>mehr als 1 von 10</td></tr>
    <tr><th>Häufig</th><td>bis zu 1 von 10</td></tr>
    <tr><th>Gelegentlich</th><td>bis zu 1 von 100</td></tr>
    <tr><th>Selten</th><td>bis zu 1 von 1.000</td></tr>
  </table>
  <h2>5. Wie wird es aufbewahrt?</h2>
  <p>Trocken, in der Schachtel und außer Reichweite von Kindern. Achten Sie auf das Verfalldatum.</p>
  <h2>6. Was enthält die Packung?</h2>
  ${createFactTable(product)}`;

export const createSampleInsert = (product: EverydayProduct): string => `
  ${SAMPLE_NOTICE}
  <h2>1. Bezeichnung</h2>
  <p>${product.name} ${product.strength}</p>
  <h2>2. Zusammensetzung</h2>
  ${createFactTable(product)}
  <h2>3. Darreichungsform</h2>
  <p>${product.form}</p>
  <h2>4. Klinische Angaben</h2>
  <h3>Anwendungsgebiete</h3>
  <p>Zur Anwendung bei ${product.purpose}.</p>
  <h3>Art der Anwendung</h3>
  <p>${product.advice}</p>
  <h2>5. Pharmakologische Eigenschaften</h2>
  <p>Eine echte Fachinformation beschreibt hier, wie ${product.substance} wirkt und abgebaut wird.</p>
  <h2>6. Pharmazeutische Angaben</h2>
  <p>Eine echte Fachinformation nennt hier Hilfsstoffe, Haltbarkeit und Lagerung.</p>
  <h2>7. Inhaber der Zulassung</h2>
  <p>${product.maker} (erfundener Hersteller)</p>`;
