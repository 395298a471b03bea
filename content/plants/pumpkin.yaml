botanical: Cucurbita maxima
family: Cucurbitaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 4
harvest:
  days: 110
  from: sowing
soilPh: [6.0, 7.5]
spacingCm: 120
depthCm: 2.5
weeks:
  startIndoors: [-3, -1]
  plantOut: [1, 4]
  sow: [1, 4]
problems: [powdery-mildew, slugs, mosaic-virus, leaf-beetles, stem-borers]
text:
  en:
    name: Pumpkin
    synonyms: [Winter squash]
    care: Stop each runner a few leaves past its fruit and slip a tile underneath against rot. Harvest before frost, once the stalk is corky, and never carry a pumpkin by it.
    sowing: Put three seeds in a low mound, keep the strongest and leave the vines plenty of room to roam.
    soil: As rich as possible; the site of an old muck heap is ideal.
  es:
    name: Calabaza
    synonyms: [Zapallo, Calabaza gigante]
    care: Despunta cada guía unas hojas después del fruto y pon una teja debajo para que no se pudra. Cosecha antes de las heladas, con el rabo acorchado, y nunca la cargues por él.
    sowing: Pon tres semillas por montículo, conserva la más fuerte y deja mucho sitio a las guías.
    soil: Cuanto más rico, mejor; lo ideal es donde hubo un montón de estiércol.
  fr:
    name: Potiron
    synonyms: [Potimarron, Citrouille, Courge]
    care: Pincez chaque tige quelques feuilles après le fruit et glissez une tuile dessous contre la pourriture. Récoltez avant le gel, quand le pédoncule est liégeux, sans jamais porter le fruit par là.
    sowing: Semez trois graines sur une butte, gardez le plus beau plant et laissez-lui la place de courir.
    soil: Le plus riche possible; l'emplacement d'un ancien tas de fumier est idéal.
  de:
    name: Kürbis
    synonyms: [Riesenkürbis, Hokkaido]
    care: Ranken einige Blätter hinter der Frucht kappen und einen Ziegel gegen Fäulnis unterlegen. Vor dem Frost ernten, sobald der Stiel verkorkt ist, und den Kürbis nie daran tragen.
    sowing: Drei Kerne in einen flachen Hügel legen, den kräftigsten Sämling behalten und viel Platz zum Ranken lassen.
    soil: So nahrhaft wie möglich; ideal ist der Platz eines alten Misthaufens.
  pt:
    name: Abóbora
    synonyms: [Moranga, Jerimum, Abóbora-menina]
    care: Desponte cada rama algumas folhas depois do fruto e ponha uma telha por baixo contra a podridão. Colha antes da geada, com o cabo seco como cortiça, e nunca a carregue por ele.
    sowing: Ponha três sementes por montinho, fique com a muda mais forte e deixe bastante espaço para as ramas.
    soil: Quanto mais rico, melhor; o lugar de uma antiga esterqueira é ideal.
  it:
    name: Zucca
    synonyms: [Zucca gialla]
    care: Cima ogni tralcio qualche foglia dopo il frutto e mettici sotto una tegola contro il marciume. Raccogli prima del gelo, con il picciolo suberoso, senza mai usarlo come manico.
    sowing: Metti tre semi per monticello, tieni la piantina più forte e lascia ai tralci spazio per correre.
    soil: Il più ricco possibile; l'ideale è dove stava un vecchio letamaio.
  tr:
    name: Kestane kabağı
    synonyms: [Bal kabağı, Kışlık kabak]
    care: Her kolun ucunu meyveden birkaç yaprak sonra alın, çürümesin diye altına kiremit koyun. Sapı mantarlaşınca dondan önce hasat edin ve kabağı asla sapından taşımayın.
    sowing: Her tümseğe üç çekirdek atın, en güçlüsünü bırakın ve kolların yayılacağı geniş yer ayırın.
    soil: Ne kadar gübreli olursa o kadar iyi; eski gübrelik yeri idealdir.
  ar:
    name: قرع عسلي
    synonyms: [يقطين, قرع أحمر, كابويا, بوبر]
    care: اقطع طرف كل مدّاد بعد الثمرة ببضع أوراق وضع تحتها بلاطة لئلا تتعفن. احصد قبل الصقيع حين يتخشب العنق، ولا تحمل الثمرة منه أبدًا.
    sowing: ضع ثلاث بذور في كومة منخفضة وأبقِ أقواها، واترك للعروش متسعًا تمتد فيه.
    soil: كلما زادت الخصوبة كان أفضل، وموضع كومة سماد قديمة مثالي.
