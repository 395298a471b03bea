botanical: Lens culinaris
family: Fabaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: hardy
harvest:
  days: 100
  from: sowing
soilPh: [6.0, 7.5]
spacingCm: 3
depthCm: 3
weeks:
  sow: [-5, 0]
autumnWeeks: [-4, 0]
problems: [ascochyta-blight, fusarium-wilt, weevils, rust, aphids]
text:
  en:
    name: Lentil
    synonyms: []
    care: The slight plants lose to any weed, so keep them clean; a thin stand of barley will hold them up. Gather in the morning dew once the lowest pods brown, before they shatter.
    sowing: Drill in early spring, or in autumn where winters are gentle, and roll the ground flat for a low cut.
    soil: Poor, stony, limy land gives more seed than fat ground does.
  es:
    name: Lenteja
    synonyms: []
    care: Cualquier hierba ahoga estas matitas, así que mantenlas limpias; un poco de cebada les sirve de apoyo. Siega con el rocío cuando se doren las vainas bajas, antes de que se desgranen.
    sowing: Siembra al empezar la primavera, o en otoño con inviernos benignos, y pasa el rodillo para segar bajo.
    soil: La tierra pobre, pedregosa y caliza da más grano que la fértil.
  fr:
    name: Lentille
    synonyms: []
    care: La moindre adventice étouffe ces plantes frêles, alors désherbez bien; un peu d'orge leur sert de tuteur. Récoltez à la rosée dès que les gousses basses brunissent, avant qu'elles s'égrènent.
    sowing: Semez en début de printemps, ou en automne sous hiver clément, et roulez pour pouvoir couper ras.
    soil: Une terre pauvre, caillouteuse et calcaire graine mieux qu'un sol gras.
  de:
    name: Linse
    synonyms: []
    care: Die zarten Pflanzen unterliegen jedem Unkraut, daher sauber halten; dünn gesäte Gerste dient als Stützfrucht. Im Morgentau ernten, sobald die untersten Hülsen braun sind und bevor sie platzen.
    sowing: Im zeitigen Frühjahr drillen, bei milden Wintern im Herbst, und für einen tiefen Schnitt anwalzen.
    soil: Karger, steiniger Kalkboden bringt mehr Korn als fettes Land.
  pt:
    name: Lentilha
    synonyms: []
    care: Qualquer mato abafa estas plantinhas, então mantenha tudo limpo; um pouco de cevada serve de apoio. Colha com o orvalho quando as vagens de baixo dourarem, antes que se abram.
    sowing: Semeie no início da primavera, ou no outono se o inverno for brando, e passe o rolo para cortar rente.
    soil: Terra pobre, pedregosa e calcária dá mais grão que terra gorda.
  it:
    name: Lenticchia
    synonyms: []
    care: Ogni erbaccia soffoca queste piante esili, quindi tienile pulite; un po' d'orzo fa da sostegno. Raccogli con la rugiada quando i baccelli bassi imbruniscono, prima che si aprano.
    sowing: Semina a inizio primavera, o in autunno con inverni dolci, e rulla per poter falciare basso.
    soil: La terra povera, sassosa e calcarea dà più granella di quella grassa.
  tr:
    name: Mercimek
    synonyms: [Kırmızı mercimek, Yeşil mercimek]
    care: Cılız bitkiler her ota yenilir, tarlayı temiz tutun; seyrek ekilen arpa onları ayakta tutar. Alt baklalar kahverengileşince, tane dökmeden sabah çiyinde yolun.
    sowing: İlkbahar başında, kışı yumuşak yerde güzün ekin; alçaktan biçebilmek için merdane çekin.
    soil: Zayıf, taşlı, kireçli tarla kuvvetli topraktan daha çok tane verir.
  ar:
    name: عدس
    synonyms: [بلسن]
    care: نباتاته الضعيفة تغلبها الأعشاب فأبقِ الحقل نظيفًا، وقليل من الشعير بينها يسندها. احصد مع ندى الصباح حين تسمرّ القرون السفلى وقبل أن تنفرط.
    sowing: ابذره أول الربيع، أو خريفًا حيث الشتاء لطيف، وادحل الأرض ليسهل الحصاد المنخفض.
    soil: الأرض الفقيرة الحجرية الكلسية تعطي حبًّا أكثر من الأرض الدسمة.
