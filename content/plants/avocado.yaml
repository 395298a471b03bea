botanical: Persea americana
family: Lauraceae
group: fruit
life: perennial
part: fruit
sun: full
frost: tender
waterEveryDays: 4
soilPh: [5.5, 6.5]
spacingCm: 700
weeks:
  plantOut: [3, 12]
problems: [root-rot, anthracnose, thrips, spider-mites, iron-chlorosis]
text:
  en:
    name: Avocado
    synonyms: [Avocado pear]
    care: Leave its fallen leaves as mulch and never hoe the shallow roots; pairing flower types A and B improves the set. Fruit softens only after picking, so test one before harvesting more.
    sowing: Plant a grafted tree on a mound without breaking the root ball, and shade the green bark at first.
    soil: Very free-draining and low in salt; a few waterlogged days can kill it.
    toxic: Leaves, bark, skin, stone and flesh contain persin, which damages the heart or udder and can kill goats, sheep, cattle, horses, rabbits and poultry.
  es:
    name: Aguacate
    synonyms: [Palta, Palto, Aguacatero]
    care: Deja su hojarasca y no caves sobre las raíces; juntar tipos florales A y B mejora el cuajado. El fruto solo se ablanda tras cortarlo, así que prueba uno antes de cosechar.
    sowing: Planta el injerto sobre un montículo sin romper el cepellón y sombrea al principio la corteza verde.
    soil: Muy permeable y con pocas sales; unos días encharcado pueden matarlo.
    toxic: Hojas, corteza, piel, hueso y pulpa tienen persina, que daña corazón o ubre y puede matar cabras, ovejas, vacas, caballos, conejos y aves.
  fr:
    name: Avocatier
    synonyms: [Avocat]
    care: Laissez ses feuilles mortes en paillis et ne binez jamais ; associer les types floraux A et B améliore la nouaison. L'avocat ne ramollit qu'une fois cueilli, testez-en donc un avant de récolter.
    sowing: Plantez un sujet greffé sur butte sans briser la motte, et ombrez d'abord son écorce verte.
    soil: Très drainant et peu salé ; quelques jours d'engorgement peuvent le tuer.
    toxic: Feuilles, écorce, peau, noyau et chair contiennent de la persine, qui lèse cœur ou mamelle et peut tuer chèvres, moutons, bovins, chevaux, lapins et volailles.
  de:
    name: Avocado
    synonyms: [Avocadobaum]
    care: Falllaub als Mulch liegen lassen und nie hacken; die Blütentypen A und B zusammen setzen besser an. Die Frucht wird erst nach dem Pflücken weich, daher zunächst eine probeweise ernten.
    sowing: Einen veredelten Baum mit unversehrtem Ballen auf einen Hügel setzen und die grüne Rinde anfangs schattieren.
    soil: Sehr durchlässig und salzarm; wenige Tage Staunässe können tödlich sein.
    toxic: Blätter, Rinde, Schale, Kern und Fruchtfleisch enthalten Persin, das Herz oder Euter schädigt und Ziegen, Schafe, Rinder, Pferde, Kaninchen und Geflügel töten kann.
  pt:
    name: Abacateiro
    synonyms: [Abacate, Pera-abacate, Avocado]
    care: Deixe as folhas caídas como cobertura e não capine fundo; juntar os grupos florais A e B melhora o pegamento. O fruto só amolece depois de colhido, então teste um antes.
    sowing: Plante a muda enxertada num montículo sem quebrar o torrão e sombreie a casca verde no início.
    soil: Muito permeável e com pouco sal; alguns dias encharcado podem matá-lo.
    toxic: Folhas, casca, pele, caroço e polpa têm persina, que lesa coração ou úbere e pode matar caprinos, ovinos, bovinos, cavalos, coelhos e aves.
  it:
    name: Avocado
    synonyms: [Persea]
    care: Lascia le foglie cadute come pacciamatura e non zappare; unire i tipi fiorali A e B migliora l'allegagione. Il frutto ammorbidisce solo dopo il distacco, quindi provane uno prima di raccogliere.
    sowing: Pianta un innesto su un cumulo senza rompere il pane di terra e ombreggia all'inizio la corteccia verde.
    soil: Molto drenante e povero di sali; pochi giorni di ristagno possono ucciderlo.
    toxic: Foglie, corteccia, buccia, nocciolo e polpa contengono persina, che danneggia cuore o mammella e può uccidere capre, pecore, bovini, cavalli, conigli e pollame.
  tr:
    name: Avokado
    synonyms: [Amerikan armudu]
    care: Dökülen yapraklarını malç olarak bırakın, dibini çapalamayın; A ve B çiçek tiplerini birlikte dikmek tutumu artırır. Meyve ancak koparılınca yumuşar, hasattan önce birini deneyin.
    sowing: Aşılı fidanı kök toprağını dağıtmadan tümseğe dikin ve yeşil kabuğunu ilk zamanlar gölgeleyin.
    soil: Çok süzek ve az tuzlu olmalı; birkaç günlük su basması öldürebilir.
    toxic: Yaprak, kabuk, çekirdek ve meyvedeki persin kalbe veya memeye zarar verir; keçi, koyun, sığır, at, tavşan ve kanatlıları öldürebilir.
  ar:
    name: الأفوكادو
    synonyms: [زبدية, أفوكا]
    care: اترك أوراقه الساقطة غطاءً ولا تعزق فوق جذوره، واجمع بين طرازَي الأزهار لتحسين العقد. لا تلين الثمرة إلا بعد قطفها، فجرّب واحدة قبل الجني.
    sowing: اغرس الشتلة المطعّمة على مرتفع ترابي دون تفتيت كتلة جذورها، وظلّل لحاءها الأخضر في البداية.
    soil: سريعة الصرف قليلة الأملاح، فبضعة أيام من الغدق قد تقتله.
    toxic: في الأوراق واللحاء والقشرة والنواة واللب مادة البيرسين التي تتلف القلب أو الضرع وقد تقتل الماعز والأغنام والأبقار والخيل والأرانب والدواجن.
