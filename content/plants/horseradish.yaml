botanical: Armoracia rusticana
family: Brassicaceae
group: vegetable
life: perennial
part: root
sun: full
frost: hardy
waterEveryDays: 7
harvest:
  days: 190
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 45
depthCm: 8
weeks:
  sow: [-6, 0]
autumnWeeks: [-2, 3]
problems: [flea-beetles, cabbage-caterpillars, leaf-spot, mosaic-virus]
text:
  en:
    name: Horseradish
    synonyms: []
    care: Confine it to a deep tub or a bed of its own, as it returns from every broken root. Dig after the leaves die back, when it is hottest, and grate it outdoors.
    sowing: Lay pencil-thick root cuttings at a slant with the thick end uppermost; it seldom sets seed.
    soil: Deep, damp silt grows thick, smooth roots, dry ground only woody ones.
    toxic: Mustard oil in the roots and leaves can severely inflame the stomach of cattle, horses and pigs.
  es:
    name: Rábano picante
    synonyms: [Rábano rusticano]
    care: Enciérralo en un macetón o un bancal propio, porque rebrota de cada raíz rota. Cava cuando se sequen las hojas, que es cuando más pica, y rállalo al aire libre.
    sowing: Entierra inclinados trozos de raíz gruesos como un lápiz, con el extremo ancho arriba; casi nunca da semilla.
    soil: El limo hondo y fresco da raíces gruesas y lisas; la tierra seca, leñosas.
    toxic: El aceite de mostaza de raíces y hojas puede inflamar gravemente el estómago de vacas, caballos y cerdos.
  fr:
    name: Raifort
    synonyms: [Cranson]
    care: Cantonnez-le dans un bac profond ou un carré à part, car il repart de chaque racine cassée. Arrachez une fois les feuilles fanées, quand il est le plus fort, et râpez-le dehors.
    sowing: Couchez en biais des tronçons de racine gros comme un crayon, gros bout en haut; il graine rarement.
    soil: Un limon profond et frais donne des racines épaisses, un sol sec les rend ligneuses.
    toxic: L'essence de moutarde des racines et feuilles peut gravement enflammer l'estomac des bovins, chevaux et porcs.
  de:
    name: Meerrettich
    synonyms: [Kren]
    care: In einen tiefen Kübel oder ein eigenes Beet sperren, denn jedes Wurzelstück treibt neu. Nach dem Einziehen der Blätter graben, dann ist er am schärfsten, und im Freien reiben.
    sowing: Bleistiftdicke Fechser schräg mit dem dicken Ende nach oben legen; Samen setzt er selten an.
    soil: Tiefer, feuchter Schwemmboden bringt dicke, glatte Stangen, trockener nur holzige.
    toxic: Das Senföl in Wurzeln und Blättern kann den Magen von Rindern, Pferden und Schweinen schwer entzünden.
  pt:
    name: Raiz-forte
    synonyms: [Rábano-picante, Crem]
    care: Confine num vaso fundo ou canteiro só dela, pois volta de cada raiz partida. Cave depois que as folhas secarem, quando arde mais, e rale ao ar livre.
    sowing: Enterre inclinados pedaços de raiz da grossura de um lápis, com a ponta grossa para cima; raramente dá semente.
    soil: Aluvião fundo e úmido dá raízes grossas e lisas; terra seca, só lenhosas.
    toxic: O óleo de mostarda das raízes e folhas pode inflamar gravemente o estômago de bovinos, cavalos e porcos.
  it:
    name: Rafano
    synonyms: [Cren, Barbaforte]
    care: Confinalo in un mastello profondo o in un'aiuola a parte, perché rinasce da ogni radice spezzata. Scava a foglie secche, quando è più piccante, e grattugialo all'aperto.
    sowing: Interra inclinate talee di radice grosse come una matita, con il capo largo in alto; fa seme di rado.
    soil: Il limo profondo e fresco dà radici grosse e lisce, la terra secca solo legnose.
    toxic: L'olio di senape di radici e foglie può infiammare gravemente lo stomaco di bovini, cavalli e maiali.
  tr:
    name: Yaban turpu
    synonyms: [Bayır turpu, Eşek turpu]
    care: Kırılan her kökten yeniden çıktığı için derin bir fıçıya ya da ayrı tarha hapsedin. En acı olduğu zamanda, yaprakları kuruyunca sökün ve açık havada rendeleyin.
    sowing: Kalem kalınlığındaki kök çeliklerini kalın ucu üstte kalacak biçimde eğik yatırın; nadiren tohum bağlar.
    soil: Derin, nemli mil kalın ve düzgün kök verir; kuru toprakta odunlaşır.
    toxic: Kök ve yapraklardaki hardal yağı sığır, at ve domuzların midesinde ağır yangı yapabilir.
  ar:
    name: فجل حار
    synonyms: [خردل ألماني, فجل الخيل]
    care: احصره في برميل عميق أو حوض مستقل لأنه يعود من كل جذر مكسور. اقلعه بعد ذبول أوراقه حين تبلغ حرافته أشدها، وابشره في الهواء الطلق.
    sowing: ضع عقلًا جذرية بسمك القلم مائلة وطرفها الغليظ إلى أعلى، فهو قلما يعطي بذورًا.
    soil: الطمي العميق الرطب يعطي جذورًا غليظة ملساء، والأرض الجافة تخشّبها.
    toxic: زيت الخردل في الجذور والأوراق قد يسبب التهابًا شديدًا في معدة الأبقار والخيول والخنازير.
