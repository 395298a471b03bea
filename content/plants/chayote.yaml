botanical: Sechium edule
family: Cucurbitaceae
group: vegetable
life: perennial
part: fruit
sun: full
frost: tender
waterEveryDays: 3
harvest:
  days: 150
  from: transplanting
soilPh: [5.5, 7.0]
spacingCm: 250
weeks:
  startIndoors: [-8, -4]
  plantOut: [2, 5]
problems: [powdery-mildew, root-knot-nematodes, spider-mites, root-rot]
text:
  en:
    name: Chayote
    synonyms: [Choko, Chow-chow, Christophine]
    care: One vine covers a whole arbour but flowers only as days shorten, so it needs a long, frost-free autumn. Mulch the crown thickly in winter and it will shoot again.
    sowing: Let a whole fruit sprout indoors, then plant it at a slant with the narrow end showing.
    soil: Rich and moist, on a slight mound, because the tuberous root rots in standing water.
  es:
    name: Chayote
    synonyms: [Güisquil, Papa del aire, Cidra, Tayota]
    care: Una sola planta cubre un emparrado, pero solo florece al acortarse los días y necesita un otoño largo sin heladas. Acolcha bien la cepa en invierno y volverá a brotar.
    sowing: Deja germinar un fruto entero en casa y plántalo inclinado, con la punta estrecha asomando.
    soil: Rico y húmedo, algo elevado, porque la raíz tuberosa se pudre encharcada.
  fr:
    name: Chayote
    synonyms: [Christophine, Chouchou]
    care: Un seul pied couvre une tonnelle, mais il ne fleurit qu'en jours courts et demande un long automne sans gel. Paillez épais la souche en hiver et elle repartira.
    sowing: Laissez germer un fruit entier à l'intérieur, puis plantez-le en biais, le bout étroit à l'air.
    soil: Riche et frais, sur une petite butte, car le tubercule pourrit dans l'eau.
  de:
    name: Chayote
    synonyms: [Stachelgurke, Christophine]
    care: Eine Pflanze überzieht eine ganze Laube, blüht aber erst im Kurztag und braucht einen langen, frostfreien Herbst. Unter dickem Wintermulch treibt der Wurzelstock in milden Lagen wieder aus.
    sowing: Eine ganze Frucht im Haus austreiben lassen und schräg einsetzen, sodass das schmale Ende herausschaut.
    soil: Nahrhaft und feucht, leicht angehügelt, da die Knolle in Staunässe fault.
  pt:
    name: Chuchu
    synonyms: [Machucho, Pimpinela, Caiota]
    care: Um só pé cobre o caramanchão, mas só floresce quando os dias encurtam e precisa de outono longo, sem geada. Cubra bem a base no inverno e ele rebrota.
    sowing: Deixe um fruto inteiro brotar em casa e plante inclinado, com a ponta fina de fora.
    soil: Rico e úmido, um pouco elevado, porque a raiz tuberosa apodrece na água parada.
  it:
    name: Chayote
    synonyms: [Zucchina spinosa, Zucca centenaria]
    care: Una sola pianta copre un pergolato, ma fiorisce solo a giorni corti e vuole un lungo autunno senza gelo. Pacciama bene il ceppo d'inverno e ricaccerà.
    sowing: Fai germogliare un frutto intero in casa, poi piantalo inclinato con l'estremità stretta scoperta.
    soil: Ricco e fresco, un po' rialzato, perché la radice tuberosa marcisce nei ristagni.
  tr:
    name: Dikenli kabak
    synonyms: [Şayot]
    care: Tek kök koca bir çardağı örter ama ancak günler kısalınca çiçek açar; uzun, donsuz bir güz ister. Kışın dibini kalınca malçlarsanız yeniden sürer.
    sowing: Bütün bir meyveyi içeride filizlendirin, sonra dar ucu dışarıda kalacak biçimde eğik dikin.
    soil: Verimli, nemli ve hafif tümsek olmalı; yumru kökü durgun suda çürür.
  ar:
    name: شايوت
    synonyms: [كوسا شائكة, قرع شوكي]
    care: تغطي نبتة واحدة عريشة كاملة، لكنها لا تزهر إلا حين يقصر النهار فتحتاج خريفًا طويلًا بلا صقيع. غطِّ قاعدتها جيدًا في الشتاء لتنبت من جديد.
    sowing: اترك ثمرة كاملة تنبت في الداخل، ثم اغرسها مائلة وطرفها الضيق ظاهر.
    soil: تربة غنية رطبة مرتفعة قليلًا، لأن جذره الدرني يتعفن في الماء الراكد.
