botanical: Anethum graveolens
family: Apiaceae
group: herb
life: annual
part: leaf
sun: full
frost: halfHardy
waterEveryDays: 3
harvest:
  days: 50
  from: sowing
soilPh: [5.8, 7]
spacingCm: 15
depthCm: 0.5
weeks:
  sow: [-2, 12]
repeatEveryDays: 21
problems: [aphids, bolting, fusarium-wilt]
text:
  en:
    name: Dill
    synonyms: []
    care: Shelter the hollow stems from wind. Gather fronds young, and let some plants flower for pickling and for the hoverflies that eat aphids.
    sowing: Broadcast between cucumbers or cabbages; it often does best where it seeds itself.
    soil: Uncompacted and lightly fed, moist below and dry on top.
  es:
    name: Eneldo
    synonyms: []
    care: Resguarda del viento sus tallos huecos. Recoge las hojas jóvenes y deja florecer algunas plantas para encurtidos y para los sírfidos que comen pulgón.
    sowing: Siembra a voleo entre pepinos o coles; suele ir mejor donde nace solo.
    soil: Sin apelmazar y poco abonado, húmedo abajo y seco arriba.
  fr:
    name: Aneth
    synonyms: []
    care: Abritez du vent ses tiges creuses. Cueillez le feuillage jeune et laissez fleurir quelques pieds pour les cornichons et les syrphes mangeurs de pucerons.
    sowing: Semez à la volée entre concombres ou choux ; il réussit souvent mieux là où il se ressème.
    soil: Non tassé et peu fumé, frais dessous et sec dessus.
  de:
    name: Dill
    synonyms: [Gurkenkraut]
    care: Die hohlen Stängel vor Wind schützen. Die Spitzen jung ernten und einige Pflanzen zum Einlegen und für läusefressende Schwebfliegen blühen lassen.
    sowing: Breitwürfig zwischen Gurken oder Kohl säen; oft gedeiht er dort am besten, wo er sich selbst aussät.
    soil: Unverdichtet und schwach gedüngt, unten feucht und oben trocken.
  pt:
    name: Endro
    synonyms: [Aneto, Dill]
    care: Abrigue do vento os caules ocos. Colha as folhas novas e deixe algumas plantas florir para conservas e para as moscas-das-flores que comem pulgões.
    sowing: Semeie a lanço entre pepinos ou couves; costuma ir melhor onde nasce sozinho.
    soil: Descompactado e pouco adubado, úmido embaixo e seco em cima.
  it:
    name: Aneto
    synonyms: []
    care: Ripara dal vento i fusti cavi. Raccogli le foglie giovani e lascia fiorire qualche pianta per i sottaceti e per i sirfidi che mangiano gli afidi.
    sowing: Semina a spaglio tra cetrioli o cavoli; spesso riesce meglio dove nasce da sé.
    soil: Non compattato e poco concimato, umido sotto e asciutto sopra.
  tr:
    name: Dereotu
    synonyms: []
    care: İçi boş saplarını rüzgârdan koruyun. Yaprakları körpeyken toplayın; birkaçını turşu ve yaprak biti yiyen çiçek sinekleri için çiçeğe bırakın.
    sowing: Salatalık ya da lahana arasına serpin; çoğu kez kendiliğinden çıktığı yerde en iyi gelişir.
    soil: Sıkışmamış, az gübreli, altı nemli üstü kuru toprak.
  ar:
    name: شبت
    synonyms: [شبث, شبنت]
    care: تُحمى سيقانه الجوفاء من الريح. تُجمع أوراقه صغيرة، ويُترك بعضه ليزهر للمخللات ولذباب السرفيد الذي يفترس المن.
    sowing: يُنثر بين الخيار أو الملفوف، وكثيرًا ما يجود حيث ينبت وحده.
    soil: تربة غير مدكوكة قليلة السماد، رطبة في العمق جافة السطح.
