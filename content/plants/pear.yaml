botanical: Pyrus communis
family: Rosaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 10
soilPh: [5.8, 6.8]
spacingCm: 400
weeks:
  plantOut: [-8, -2]
autumnWeeks: [0, 6]
problems: [fire-blight, rust, codling-moth, canker, brown-rot]
text:
  en:
    name: Pear
    synonyms: [European pear]
    care: Tie upright shoots down to bring on fruiting, provide a pollinator and go easy on nitrogen, which invites fire blight. Pick while still firm and ripen indoors, as pears soften from the core.
    sowing: Set out a leafless grafted tree, away from junipers, which carry pear rust. It trains well against a wall.
    soil: Warm, moisture-holding loam; trees on quince roots turn yellow on chalk.
  es:
    name: Peral
    synonyms: [Pera]
    care: Arquea las ramas verticales para adelantar la producción, pon un polinizador y modera el nitrógeno, que favorece el fuego bacteriano. Cosecha las peras aún firmes y madúralas bajo techo.
    sowing: Planta el injerto sin hojas, lejos de enebros y sabinas, que albergan la roya. Se forma bien en espaldera.
    soil: Franco, cálido y fresco en verano; sobre membrillero amarillea si hay mucha cal.
  fr:
    name: Poirier
    synonyms: [Poire]
    care: Arquez les rameaux dressés pour hâter la mise à fruit, prévoyez un pollinisateur et limitez l'azote, qui favorise le feu bactérien. Cueillez les poires fermes et affinez-les au fruitier.
    sowing: Installez un scion défeuillé loin des genévriers, hôtes de la rouille grillagée. Il se palisse très bien.
    soil: Limon chaud restant frais ; greffé sur cognassier, il jaunit en terrain calcaire.
  de:
    name: Birne
    synonyms: [Birnbaum]
    care: Steile Triebe herunterbinden, für einen Befruchter sorgen und mit Stickstoff sparen, der Feuerbrand fördert. Noch fest pflücken und im Haus nachreifen lassen, da Birnen von innen teigig werden.
    sowing: Unbelaubt und fern von Wacholder pflanzen, der den Gitterrost überträgt. Gut als Wandspalier zu ziehen.
    soil: Warmer, frischer Lehm; auf Quittenunterlage vergilbt das Laub bei viel Kalk.
  pt:
    name: Pereira
    synonyms: [Pera]
    care: Arqueie os ramos verticais para antecipar a produção, tenha uma polinizadora e modere o nitrogênio, que favorece o fogo bacteriano. Colha as peras ainda firmes e amadureça-as em casa.
    sowing: Plante a muda enxertada sem folhas, longe de zimbros, que abrigam a ferrugem. Vai bem em espaldeira.
    soil: Franco, quente e fresco no verão; sobre marmeleiro, amarelece em terra calcária.
  it:
    name: Pero
    synonyms: [Pera]
    care: Piega i rami verticali per anticipare la produzione, prevedi un impollinatore e limita l'azoto, che favorisce il colpo di fuoco. Cogli le pere sode e falle maturare in fruttaio.
    sowing: Metti a dimora l'astone spoglio lontano dai ginepri, che ospitano la ruggine. Si alleva bene a spalliera.
    soil: Franco, caldo e umido d'estate; su cotogno ingiallisce se c'è molto calcare.
  tr:
    name: Armut
    synonyms: [Armut ağacı]
    care: Erken verim için dik dalları eğin, tozlayıcı bulundurun ve ateş yanıklığını azdıran azotu az verin. Armut içten yumuşadığından sertken toplayıp içeride olgunlaştırın.
    sowing: Aşılı fidanı yapraksızken, memeli pası taşıyan ardıçlardan uzağa dikin. Duvar önünde kolayca terbiye edilir.
    soil: Sıcak, nem tutan tınlı toprak; ayva anacı üzerinde kireçli yerde sararır.
  ar:
    name: الكمثرى
    synonyms: [إجاص, نجاص, عرموط, بوعويد, إنجاص]
    care: اثنِ الأفرع القائمة لتبكير الإثمار، ووفّر ملقِّحًا، وقلّل الآزوت لأنه يشجع اللفحة النارية. اقطف الثمار صلبة وأنضجها في الداخل، فهي تلين من قلبها.
    sowing: اغرس الشتلة المطعّمة بعد سقوط أوراقها بعيدًا عن العرعر الناقل للصدأ. تسهل تربيتها على جدار.
    soil: طميية دافئة تحفظ الرطوبة، والمطعّم على السفرجل يصفرّ في الأرض الكلسية.
