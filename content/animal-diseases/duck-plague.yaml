text:
  en:
    name: Duck plague
    signs: Waterfowl shun light, drink heavily, pass bloody diarrhoea and die, often after wild ducks visit.
    vet: Call the same day for any such death, since it resembles bird flu and is notifiable in some countries.
  es:
    name: Peste del pato
    signs: Las aves acuáticas huyen de la luz, beben mucho, tienen diarrea con sangre y mueren, a menudo tras visitas de patos silvestres.
    vet: Llama el mismo día ante una muerte así, pues se parece a la gripe aviar y en algunos países debe declararse.
  fr:
    name: Peste du canard
    signs: Les palmipèdes fuient la lumière, boivent beaucoup, ont une diarrhée sanglante et meurent, souvent après le passage de canards sauvages.
    vet: Appelez le jour même pour une telle mort, car elle évoque la grippe aviaire et doit être déclarée dans certains pays.
  de:
    name: Entenpest
    signs: Wassergeflügel scheut Licht, trinkt viel, hat blutigen Durchfall und verendet, oft nach Besuch von Wildenten.
    vet: Bei solchen Todesfällen am selben Tag anrufen, da sie der Vogelgrippe ähnelt und in manchen Ländern meldepflichtig ist.
  pt:
    name: Peste dos patos
    signs: As aves aquáticas fogem da luz, bebem muito, têm diarreia com sangue e morrem, muitas vezes após visita de patos selvagens.
    vet: Chame no mesmo dia diante de uma morte assim, pois lembra a gripe aviária e é notificável em alguns países.
  it:
    name: Peste dell’anatra
    signs: I palmipedi fuggono la luce, bevono molto, hanno diarrea emorragica e muoiono, spesso dopo visite di anatre selvatiche.
    vet: Chiama in giornata per una morte simile, perché ricorda l’aviaria e in alcuni paesi va denunciata.
  tr:
    name: Ördek vebası
    signs: Su kuşları çoğu kez yaban ördeklerinin ardından ışıktan kaçar, çok su içer, kanlı ishalle ölür.
    vet: Böyle bir ölümde aynı gün arayın; kuş gribine benzer ve bazı ülkelerde ihbarı zorunludur.
  ar:
    name: طاعون البط
    signs: تنفر الطيور المائية من الضوء وتكثر الشرب وتسهل دمًا ثم تنفق، غالبًا بعد مخالطة البط البري.
    vet: اتصل يوم حدوث نفوق كهذا، فهو يشبه إنفلونزا الطيور ويجب التبليغ عنه في بعض الدول.
