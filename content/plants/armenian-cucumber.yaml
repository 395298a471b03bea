botanical: Cucumis melo var. flexuosus
family: Cucurbitaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 3
harvest:
  days: 60
  from: sowing
soilPh: [6.0, 7.5]
spacingCm: 50
depthCm: 1.5
weeks:
  startIndoors: [-3, -1]
  plantOut: [2, 4]
  sow: [2, 10]
problems: [powdery-mildew, aphids, mosaic-virus, fruit-flies]
text:
  en:
    name: Armenian cucumber
    synonyms: [Snake melon, Snake cucumber]
    care: Really a melon, it stays crisp and mild in heat that makes true cucumbers bitter. Pick young, before the seeds harden; fruit hangs straight on a trellis and curls on the ground.
    sowing: Sow direct in warm weather, far from sweet melons if saving seed, as the two cross freely.
    soil: Light or chalky ground suits it, and it bears a little salt.
  es:
    name: Alficoz
    synonyms: [Pepino armenio, Melón serpiente]
    care: En realidad es un melón, y sigue crujiente y suave con calores que amargan al pepino. Recógelo antes de que endurezca la semilla; colgado sale recto y en el suelo se enrosca.
    sowing: Siembra de asiento con calor, lejos de los melones si guardas semilla, porque se cruzan.
    soil: Le van las tierras ligeras o calizas y soporta algo de sal.
  fr:
    name: Concombre arménien
    synonyms: [Melon serpent, Fakous]
    care: C'est en fait un melon, qui reste doux et croquant quand la chaleur rend les concombres amers. Cueillez avant que les graines durcissent; palissé il pousse droit, au sol il s'enroule.
    sowing: Semez en place par temps chaud, loin des melons si vous gardez la graine, car ils se croisent.
    soil: Les terres légères ou calcaires lui conviennent, même un peu salées.
  de:
    name: Armenische Gurke
    synonyms: [Schlangenmelone]
    care: Eigentlich eine Melone, bleibt sie auch bei Hitze mild und knackig, wenn Gurken bitter werden. Ernten, bevor die Kerne hart sind; am Spalier wächst sie gerade, am Boden krumm.
    sowing: Bei Wärme direkt säen, zur Saatgutgewinnung fern von Zuckermelonen, da sich beide kreuzen.
    soil: Leichter oder kalkreicher Boden passt, auch etwas Salz wird vertragen.
  pt:
    name: Pepino-armênio
    synonyms: [Melão-serpente, Pepino-arménio]
    care: Na verdade é um melão, e segue crocante e suave no calor que amarga o pepino comum. Colha antes de as sementes endurecerem; pendurado cresce reto, no chão se enrola.
    sowing: Semeie direto com tempo quente, longe dos melões se for guardar semente, pois eles se cruzam.
    soil: Vai bem em terra leve ou calcária e suporta um pouco de sal.
  it:
    name: Tortarello
    synonyms: [Cetriolo armeno, Melone serpente]
    care: In realtà è un melone, e resta dolce e croccante col caldo che rende amari i cetrioli. Coglilo prima che i semi induriscano; appeso cresce dritto, a terra si arriccia.
    sowing: Semina a dimora col caldo, lontano dai meloni se conservi il seme, perché si incrociano.
    soil: Gradisce terre leggere o calcaree e sopporta un po' di salinità.
  tr:
    name: Acur
    synonyms: [Hıta, Yılan kavunu]
    care: Aslında bir kavundur; salatalığı acılaştıran sıcakta bile gevrek ve tatlı kalır. Çekirdeği sertleşmeden toplayın; askıda düz uzar, yerde yatarsa kıvrılır.
    sowing: Sıcak havada doğrudan ekin; tohum alacaksanız kavundan uzak tutun, çünkü kolayca melezlenir.
    soil: Hafif ya da kireçli toprağı sever, biraz tuza da dayanır.
  ar:
    name: قثاء
    synonyms: [فقوس, مقتي, قتة, طروح]
    care: هو في الحقيقة من الشمام، ويبقى هشًّا طيب الطعم في حرّ يجعل الخيار مرًّا. اقطفه قبل تصلب بذوره، وثماره تستقيم على العريشة وتلتوي على الأرض.
    sowing: ابذره مباشرة في الجو الدافئ، وأبعده عن الشمام إن أردت حفظ البذور لأنهما يتهاجنان.
    soil: تناسبه الأرض الخفيفة أو الكلسية ويتحمل قليلًا من الملوحة.
