botanical: Dioscorea alata
family: Dioscoreaceae
group: vegetable
life: annual
part: root
sun: full
frost: tender
waterEveryDays: 6
harvest:
  days: 260
  from: sowing
soilPh: [5.5, 6.5]
spacingCm: 90
depthCm: 10
weeks:
  sow: [2, 6]
problems: [anthracnose, root-knot-nematodes, mosaic-virus, scale-insects, rodents]
text:
  en:
    name: Yam
    synonyms: [Water yam, Greater yam, Ube]
    care: Give each vine a tall pole and mulch the mound to keep it cool. Dig from the side once the foliage dries, for a bruised tuber will not keep, and store in airy shade.
    sowing: Cut seed tubers into pieces with skin on, dust with wood ash and let them dry before planting ahead of the rains.
    soil: Deep, fertile and stone-free, heaped into high mounds for the tuber to fill.
    toxic: Raw tubers and peel contain oxalates and saponins that irritate the gut of pigs and poultry.
  es:
    name: Ñame
    synonyms: [Ñame de agua, Ñame morado]
    care: Pon a cada bejuco una vara alta y acolcha el montículo para refrescarlo. Cava de lado cuando se seque el follaje, porque el tubérculo golpeado no dura, y guárdalo en sombra ventilada.
    sowing: Corta los tubérculos de siembra en trozos con piel, cúbrelos de ceniza y déjalos orear antes de plantar, poco antes de las lluvias.
    soil: Hondo, fértil y sin piedras, amontonado bien alto para que crezca el tubérculo.
    toxic: El tubérculo crudo y su cáscara tienen oxalatos y saponinas que irritan el intestino de cerdos y aves.
  fr:
    name: Igname
    synonyms: [Grande igname, Igname ailée]
    care: Donnez à chaque liane une haute perche et paillez la butte pour la rafraîchir. Creusez par le côté quand le feuillage sèche, car un tubercule blessé se conserve mal, et stockez à l'ombre aérée.
    sowing: Coupez des semenceaux avec leur peau, poudrez-les de cendre et laissez-les sécher avant de planter, juste avant les pluies.
    soil: Profond, fertile et épierré, monté en hautes buttes que le tubercule remplira.
    toxic: Crus, tubercules et épluchures contiennent des oxalates et saponines qui irritent l'intestin des porcs et volailles.
  de:
    name: Yams
    synonyms: [Yamswurzel, Wasseryams]
    care: Jeder Ranke eine hohe Stange geben und den Hügel zur Kühlung mulchen. Nach dem Abtrocknen des Laubs seitlich freigraben, denn verletzte Knollen halten nicht, und luftig im Schatten lagern.
    sowing: Pflanzknollen in Stücke mit Schale teilen, mit Holzasche bestäuben, antrocknen lassen und vor der Regenzeit legen.
    soil: Tief, fruchtbar und steinfrei, zu hohen Hügeln für die Knolle aufgeschüttet.
    toxic: Rohe Knollen und Schalen reizen mit Oxalaten und Saponinen den Darm von Schweinen und Geflügel.
  pt:
    name: Cará
    synonyms: [Inhame, Inhame-da-costa, Cará-roxo]
    care: Dê a cada rama uma vara alta e cubra o montículo para mantê-lo fresco. Cave pelo lado quando a folhagem secar, pois túbera ferida não dura, e guarde em sombra ventilada.
    sowing: Corte as túberas-semente em pedaços com casca, passe em cinza e deixe secar antes de plantar, pouco antes das chuvas.
    soil: Fundo, fértil e sem pedras, erguido em montículos altos para a túbera crescer.
    toxic: Túberas e cascas cruas têm oxalatos e saponinas que irritam o intestino de porcos e aves.
  it:
    name: Igname
    synonyms: [Yam, Igname viola]
    care: Dai a ogni liana un palo alto e pacciama il cumulo per tenerlo fresco. Scava di lato a fogliame secco, perché il tubero ferito non dura, e conserva all'ombra ventilata.
    sowing: Taglia i tuberi in pezzi con la buccia, passali nella cenere e falli asciugare, poi pianta prima delle piogge.
    soil: Profondo, fertile e senza sassi, raccolto in alti cumuli che il tubero riempirà.
    toxic: Tuberi e bucce crudi contengono ossalati e saponine che irritano l'intestino di maiali e pollame.
  tr:
    name: Yam
    synonyms: [Mor yam, Hint yer elması]
    care: Her sarmaşığa uzun bir sırık verin ve serin kalsın diye tümseği malçlayın. Yapraklar kuruyunca yandan kazın, çünkü berelenen yumru dayanmaz; havadar gölgede saklayın.
    sowing: Tohumluk yumruyu kabuklu parçalara bölün, odun külüne bulayıp kurutun ve yağışlardan önce dikin.
    soil: Derin, verimli, taşsız toprak; yumruya yer açmak için yüksek tümsek yapın.
    toxic: Çiğ yumru ve kabuktaki oksalat ve saponinler domuzların ve kanatlıların bağırsağını tahriş eder.
  ar:
    name: يام
    synonyms: [ديوسقوريا, يام أرجواني]
    care: اجعل لكل نبتة عمودًا طويلًا وغطِّ الكومة بالقش لتبقى باردة. احفر من الجانب بعد جفاف الأوراق لأن الدرنة المجروحة لا تدوم، وخزّن في ظل مهوّى.
    sowing: قطّع درنات التقاوي بقشرتها وعفّرها برماد الخشب واتركها تجف، ثم ازرعها قبيل الأمطار.
    soil: تربة عميقة خصبة بلا حجارة، تُجمع أكوامًا عالية تملؤها الدرنات.
    toxic: الدرنات والقشور النيئة تحوي أكسالات وصابونينات تهيج أمعاء الخنازير والدواجن.
