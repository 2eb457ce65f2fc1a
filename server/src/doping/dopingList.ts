export const DOPING_LIST_EDITION = 'WADA 2025 (+ Eplerenon, Finerenon, Imlunestrant, Seladelpar)';

/**
 * German names of the medicinal substances in each class of the World Anti-Doping Agency's 2025
 * Prohibited List. Most classes are open-ended, so they also hold members that the list does not
 * name. The translation and those members are model-labelled; no pharmacist has reviewed them.
 */
const SUBSTANCES_BY_CLASS = {
  anabolicAgents: `
    Androstanolon Androstendiol Androstendion Boldenon Clenbuterol Clostebol Danazol
    Dehydrochlormethyltestosteron Dehydroepiandrosteron Drostanolon Enobosarm Fluoxymesteron
    Gestrinon Mesterolon Metandienon Metenolon Methyltestosteron Nandrolon Norethandrolon
    Osilodrostat Oxandrolon Oxymetholon Prasteron Ractopamin Stanozolol Testosteron Tibolon
    Trenbolon Zeranol Zilpaterol`,
  peptideHormonesAndGrowthFactors: `
    Anamorelin Becaplermin Buserelin Choriogonadotropin Choriongonadotropin Cobalt Corticorelin
    Corticotropin Daprodustat Darbepoetin Deslorelin Epoetin Erythropoetin Gonadorelin Goserelin
    Histrelin Ibutamoren Kobalt Leuprorelin Lonapegsomatropin Luspatercept Lutropin Macimorelin
    Mecasermin Menotropin Molidustat Nafarelin Palifermin Peginesatid Roxadustat Sermorelin
    Somapacitan Somatorelin Somatrogon Somatropin Sotatercept Tesamorelin Tetracosactid Triptorelin
    Vadadustat Xenon`,
  beta2Agonists: `
    Arformoterol Bambuterol Fenoterol Formoterol Hexoprenalin Higenamin Indacaterol Isoprenalin
    Levosalbutamol Olodaterol Orciprenalin Procaterol Reproterol Salbutamol Salmeterol Terbutalin
    Tretoquinol Tulobuterol Vilanterol`,
  hormoneAndMetabolicModulators: `
    Aminoglutethimid Anastrozol Bazedoxifen Bimagrumab Clomifen Cyclofenil Elacestrant Exemestan
    Formestan Fulvestrant Humaninsulin Insulin Letrozol Meldonium Ospemifen Raloxifen Tamoxifen
    Testolacton Toremifen Trimetazidin`,
  diureticsAndMaskingAgents: `
    Acetazolamid Albumin Amilorid Bemetizid Bendroflumethiazid Bumetanid Canrenon Chlorothiazid
    Chlortalidon Clopamid Conivaptan Desmopressin Dextran Etacrynsäure Furosemid
    Gelatinepolysuccinat Humanalbumin Hydrochlorothiazid Hydroxyethylstärke Indapamid
    Kaliumcanrenoat Mannitol Mefrusid Metolazon Piretanid Probenecid Spironolacton Tolvaptan
    Torasemid Triamteren Xipamid`,
  oxygenTransferEnhancers: 'Efaproxiral Voxelotor',
  stimulants: `
    Adrafinil Adrenalin Amezinium Amfepramon Amfetamin Armodafinil Benfluorex Cafedrin Cathin Cocain
    Dexamfetamin Dexmethylphenidat Ephedra Ephedrin Epinephrin Etilefrin Fenetyllin Fenfluramin
    Heptaminol Isomethepten Kokain Lisdexamfetamin Meclofenoxat Metamfetamin Methylephedrin
    Methylphenidat Midodrin Modafinil Nikethamid Norfenefrin Norpseudoephedrin Octopamin Oxilofrin
    Pemolin Pentetrazol Phendimetrazin Phentermin Pholedrin Prenylamin Propylhexedrin Pseudoephedrin
    Selegilin Sibutramin Solriamfetol Strychnin Theodrenalin Tuaminoheptan`,
  narcotics: `
    Alfentanil Buprenorphin Dextromoramid Diamorphin Fentanyl Hydromorphon Levomethadon Methadon
    Morphin Nicomorphin Opium Oxycodon Oxymorphon Pentazocin Pethidin Remifentanil Sufentanil
    Tramadol`,
  cannabinoids: 'Cannabis Dronabinol Nabilon Nabiximols Tetrahydrocannabinol',
  glucocorticoids: `
    Amcinonid Beclometason Betamethason Budesonid Ciclesonid Clobetasol Clobetason Cloprednol
    Cortison Deflazacort Desoximetason Dexamethason Diflucortolon Fludrocortison Flumetason
    Flunisolid Fluocinolon Fluocinonid Fluocortolon Fluorometholon Flupredniden Fluticason
    Halometason Hydrocortison Loteprednol Methylprednisolon Mometason Prednicarbat Prednisolon
    Prednison Triamcinolon Vamorolon`,
  betaBlockers: `
    Acebutolol Alprenolol Atenolol Betaxolol Bisoprolol Bunolol Carteolol Carvedilol Celiprolol
    Esmolol Labetalol Landiolol Levobunolol Metipranolol Metoprolol Nadolol Nebivolol Oxprenolol
    Penbutolol Pindolol Propranolol Sotalol Timolol`,
  laterAdditions: 'Eplerenon Finerenon Imlunestrant Seladelpar',
};

export const DOPING_SUBSTANCES = Object.values(SUBSTANCES_BY_CLASS).flatMap(names =>
  names.trim().split(/\s+/),
);

/** Abbreviations in trade names. They match only as whole words. */
export const DOPING_ABBREVIATIONS = new Map([
  ['dhea', 'Prasteron'],
  ['hct', 'Hydrochlorothiazid'],
]);

/** Names that contain a listed name but denote another substance or a device. */
export const UNRELATED_NAMES =
  /dextranomer|eisen.*dextran|albumintannat|(tannin|paclitaxel).albumin|albumin.?gebunden|insulin.?(spritze|nadel|pumpe)/gi;
