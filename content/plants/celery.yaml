botanical: Apium graveolens var. dulce
family: Apiaceae
group: vegetable
life: annual
part: leaf
sun: full
frost: halfHardy
waterEveryDays: 2
harvest:
  days: 100
  from: transplanting
soilPh: [6, 7]
spacingCm: 25
depthCm: 0.2
weeks:
  startIndoors: [-12, -10]
  plantOut: [1, 4]
problems: [leaf-spot, slugs, leaf-miners, carrot-fly, bolting]
text:
  en:
    name: Celery
    synonyms: []
    care: A marsh plant at heart, it goes stringy after a single dry week. Grow it in a close block so that the stalks blanch each other.
    sowing: The seed needs light and patience; keep seedlings warm, or they bolt later.
    soil: Black, spongy and heavily manured.
  es:
    name: Apio
    synonyms: []
    care: Planta de marisma en el fondo, se vuelve fibroso con una sola semana seca. Cultívalo en bloque apretado para que las pencas se blanqueen entre sí.
    sowing: La semilla pide luz y paciencia; mantén el plantel abrigado o luego se espiga.
    soil: Negro, esponjoso y muy estercolado.
  fr:
    name: Céleri-branche
    synonyms: [Céleri à côtes]
    care: Plante de marais dans l'âme, il devient filandreux après une seule semaine sèche. Cultivez-le en carré serré pour que les côtes se blanchissent entre elles.
    sowing: La graine veut lumière et patience ; gardez les plants au chaud, sinon ils montent plus tard.
    soil: Noir, spongieux et copieusement fumé.
  de:
    name: Staudensellerie
    synonyms: [Stangensellerie, Bleichsellerie]
    care: Als Sumpfpflanze wird er schon nach einer trockenen Woche fädig. Eng im Block pflanzen, damit die Stangen sich gegenseitig bleichen.
    sowing: Der Lichtkeimer braucht Geduld; Jungpflanzen warm halten, sonst schießen sie später.
    soil: Schwarz, saugfähig und kräftig mit Mist gedüngt.
  pt:
    name: Salsão
    synonyms: [Aipo]
    care: Planta de brejo por natureza, fica fibroso após uma só semana seca. Cultive em bloco fechado para que os talos branqueiem uns aos outros.
    sowing: A semente pede luz e paciência; mantenha as mudas aquecidas, ou pendoam depois.
    soil: Escuro, esponjoso e muito estercado.
  it:
    name: Sedano
    synonyms: [Sedano da costa]
    care: Pianta di palude per natura, diventa filoso dopo una sola settimana secca. Coltivalo in blocco fitto perché le coste si imbianchino a vicenda.
    sowing: Il seme vuole luce e pazienza; tieni le piantine al caldo o poi monteranno.
    soil: Nero, spugnoso e molto letamato.
  tr:
    name: Sap kerevizi
    synonyms: []
    care: Aslında bataklık bitkisidir; tek bir kurak hafta liflendirir. Saplar birbirini ağartsın diye sık bir blok hâlinde yetiştirin.
    sowing: Tohumu ışık ve sabır ister; fideleri sıcak tutun, yoksa sonra sapa kalkar.
    soil: Kara, süngerimsi ve bol çiftlik gübreli toprak.
  ar:
    name: كرفس
    synonyms: [كرافس]
    care: أصله من نباتات المستنقعات، فيتليف بعد أسبوع جاف واحد. يُزرع متقاربًا لتبيّض الأعناق بعضها بعضًا.
    sowing: تحتاج بذوره إلى ضوء وصبر، وتُحفظ الشتلات دافئة وإلا أزهرت لاحقًا.
    soil: تربة سوداء إسفنجية كثيرة السماد البلدي.
