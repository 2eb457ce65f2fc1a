export const DOPING_LIST_EDITION = 'WADA 2025 (+ Eplerenon, Finerenon, Imlunestrant, Seladelpar)';

/**
 * German names of the substances in each class of the World Anti-Doping Agency's 2025
 * Prohibited List. Most classes are open-ended, so they also hold members that the list does not
 * name. The translation and those members are model-labelled; no pharmacist has reviewed them.
 */
const SUBSTANCES_BY_CLASS = {
  anabolicAgents: `
    Adrenosteron Andarin Androstanolon Androstendiol Androstendion Androsteron Bolasteron Boldenon
    Boldion Calusteron Clenbuterol Clostebol Danazol Dehydrochlormethyltestosteron
    Dehydroepiandrosteron Desoxymethyltestosteron Dihydrotestosteron Dimethandrolon Drostanolon
    Enobosarm Epiandrosteron Epitestosteron Ethylestrenol Fluoxymesteron Formebolon Furazabol
    Gestrinon Hydroxytestosteron Ligandrol Mestanolon Mesterolon Metandienon Metenolon Methandriol
    Methasteron Methylclostebol Methyldienolon Methylepithiostanol Methylnortestosteron
    Methyltestosteron Metribolon Miboleron Nandrolon Norandrostendiol Norandrostendion Norboleton
    Norclostebol Norethandrolon Nortestosteron Osilodrostat Ostarin Oxabolon Oxandrolon
    Oxymesteron Oxymetholon Prasteron Prostanozol Quinbolon Ractopamin Stanozolol Stenbolon
    Testosteron Tetrahydrogestrinon Tibolon Trenbolon Trestolon Zeranol Zilpaterol`,
  peptideHormonesAndGrowthFactors: `
    Alexamorelin Anamorelin Becaplermin Buserelin Capromorelin Choriogonadotropin
    Choriongonadotropin Cobalt Corticorelin Corticotropin Daprodustat Darbepoetin Deslorelin
    Epoetin Erythropoetin Erythropoietin Examorelin Gonadorelin Goserelin Histrelin Ibutamoren
    Ipamorelin Kisspeptin Kobalt Lenomorelin Leuprorelin Lonapegsomatropin Luspatercept Lutropin
    Macimorelin Mecasermin Menotropin Molidustat Nafarelin Palifermin Peginesatid Pralmorelin
    Roxadustat Sermorelin Somapacitan Somatorelin Somatotropin Somatrem Somatrogon Somatropin
    Sotatercept Tabimorelin Tesamorelin Tetracosactid Triptorelin Vadadustat Xenon`,
  beta2Agonists: `
    Arformoterol Bambuterol Fenoterol Formoterol Hexoprenalin Higenamin Indacaterol Isoprenalin
    Levosalbutamol Olodaterol Orciprenalin Procaterol Reproterol Salbutamol Salmeterol Terbutalin
    Tretoquinol Tulobuterol Vilanterol`,
  hormoneAndMetabolicModulators: `
    Aminoglutethimid Anastrozol Androstatriendion Androstenol Androstenon Apitegromab Arimistan
    Bazedoxifen Bimagrumab Clomifen Cyclofenil Domagrozumab Elacestrant Exemestan Follistatin
    Formestan Fulvestrant Humaninsulin Insulin Landogrozumab Letrozol Meldonium Ospemifen
    Raloxifen Stamulumab Tamoxifen Testolacton Toremifen Trimetazidin`,
  diureticsAndMaskingAgents: `
    Acetazolamid Albumin Amilorid Bemetizid Bendroflumethiazid Bumetanid Canrenon Chlorothiazid
    Chlortalidon Clopamid Conivaptan Desmopressin Dextran Etacrynsäure Furosemid
    Gelatinepolysuccinat Humanalbumin Hydrochlorothiazid Hydroxyethylstärke Indapamid
    Kaliumcanrenoat Mannitol Mefrusid Metolazon Mozavaptan Oxypolygelatine Piretanid Polygelin
    Probenecid Spironolacton Tolvaptan Torasemid Triamteren Xipamid`,
  oxygenTransferEnhancers: 'Efaproxiral Voxelotor',
  stimulants: `
    Adrafinil Adrenalin Amezinium Amfepramon Amfetamin Amiphenazol Armodafinil Benfluorex
    Benzfetamin Benzylpiperazin Bromantan Cafedrin Cathin Clobenzorex Cocain Cropropamid
    Crotetamid Dexamfetamin Dexmethylphenidat Dimetamfetamin Ephedra Ephedrin Epinephrin Etamivan
    Ethylphenidat Etilamfetamin Etilefrin Famprofazon Fenbutrazat Fencamfamin Fencamin Fenetyllin
    Fenfluramin Fenproporex Fonturacetam Furfenorex Heptaminol Hydrafinil Hydroxyamfetamin
    Isomethepten Kokain Levmetamfetamin Lisdexamfetamin Meclofenoxat Mefenorex Mephedron
    Mephentermin Mesocarb Metamfetamin Methedron Methylephedrin Methylhexanamin Methylnaphthidat
    Methylphenidat Midodrin Modafinil Nikethamid Norfenefrin Norfenfluramin Norpseudoephedrin
    Octodrin Octopamin Oxilofrin Pemolin Pentetrazol Phendimetrazin Phenethylamin Phenmetrazin
    Phenpromethamin Phentermin Pholedrin Prenylamin Prolintan Propylhexedrin Pseudoephedrin
    Selegilin Sibutramin Solriamfetol Strychnin Tenamfetamin Tesofensin Theodrenalin Tuaminoheptan`,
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

const splitNames = (names: string): string[] => names.trim().split(/\s+/);

export const DOPING_SUBSTANCES = Object.values(SUBSTANCES_BY_CLASS).flatMap(splitNames);

export const GLUCOCORTICOIDS = splitNames(SUBSTANCES_BY_CLASS.glucocorticoids);

/** Class S3 exempts these up to a maximum inhaled dose. */
export const DOSE_LIMITED_INHALANTS = ['Formoterol', 'Salbutamol', 'Salmeterol', 'Vilanterol'];

/** Abbreviations in trade names, and plants that contain a substance. They match only as whole words. */
export const DOPING_ALIASES = new Map([
  ['brechnuss', 'Strychnin'],
  ['dhea', 'Prasteron'],
  ['hct', 'Hydrochlorothiazid'],
  ['hctz', 'Hydrochlorothiazid'],
  ['meertraeubel', 'Ephedrin'],
  ['schlafmohn', 'Morphin'],
  ['thc', 'Tetrahydrocannabinol'],
]);

/** Names that contain a listed name but denote another substance or a device. */
export const UNRELATED_NAMES =
  /dextranomer|eisen.*dextran|albumintannat|(tannin|paclitaxel).albumin|albumin.?gebunden|insulin.?(spritze|nadel|pumpe)/gi;
