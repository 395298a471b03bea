botanical: Colocasia esculenta
family: Araceae
group: vegetable
life: annual
part: root
sun: partial
frost: tender
waterEveryDays: 2
harvest:
  days: 220
  from: sowing
soilPh: [5.5, 6.5]
spacingCm: 60
depthCm: 8
weeks:
  startIndoors: [-8, -4]
  plantOut: [2, 5]
  sow: [2, 6]
problems: [soft-rot, root-rot, aphids, mosaic-virus]
text:
  en:
    name: Taro
    synonyms: [Dasheen, Eddoe, Cocoyam]
    care: Never let it go thirsty, and draw soil up round the base as the corm swells. Lift when the leaves yellow and shrink, and cook every part well, since raw it stings the throat.
    sowing: Plant small side corms, or the top of a harvested one with its leaf stalks, in warm, wet furrows.
    soil: Heavy, rich and wet, even a ditch bank too sodden for other crops.
    toxic: Needle-like oxalate crystals in all raw parts burn and swell the mouths of pigs, ruminants, horses and rabbits.
  es:
    name: Taro
    synonyms: [Malanga, Ñampí, Papa china]
    care: Que nunca pase sed, y arrima tierra al pie mientras engorda el cormo. Arranca cuando las hojas amarilleen y mengüen, y cuece bien cualquier parte, porque cruda irrita la garganta.
    sowing: Planta hijuelos, o la corona de un cormo cosechado con sus pecíolos, en surcos cálidos y mojados.
    soil: Pesado, rico y húmedo, incluso la orilla de una acequia.
    toxic: Los cristales de oxalato de toda la planta cruda queman e hinchan la boca de cerdos, rumiantes, caballos y conejos.
  fr:
    name: Taro
    synonyms: [Songe, Madère, Colocase]
    care: Ne le laissez jamais avoir soif et buttez le pied quand le corme grossit. Arrachez lorsque les feuilles jaunissent et rapetissent, et cuisez bien chaque partie, car cru il brûle la gorge.
    sowing: Plantez des rejets, ou la tête d'un corme récolté avec ses pétioles, en sillons chauds et mouillés.
    soil: Lourd, riche et humide, même un bord de fossé trop détrempé pour le reste.
    toxic: Les cristaux d'oxalate de toute la plante crue brûlent et font enfler la bouche des porcs, ruminants, chevaux et lapins.
  de:
    name: Taro
    synonyms: [Wasserbrotwurzel]
    care: Nie dursten lassen und anhäufeln, während die Knolle schwillt. Ernten, wenn die Blätter vergilben und kleiner werden, und alle Teile gut garen, denn roh brennen sie im Hals.
    sowing: Tochterknollen oder den Kopf einer geernteten Knolle samt Blattstielen in warme, nasse Furchen setzen.
    soil: Schwer, nahrhaft und nass, selbst ein Grabenrand, an dem sonst nichts gedeiht.
    toxic: Oxalatnadeln in allen rohen Teilen lassen das Maul von Schweinen, Wiederkäuern, Pferden und Kaninchen brennen und anschwellen.
  pt:
    name: Taro
    synonyms: [Inhame, Inhame-dos-açores, Inhame-chinês]
    care: Nunca deixe faltar água e chegue terra ao pé enquanto o cormo engrossa. Arranque quando as folhas amarelarem e diminuírem, e cozinhe bem qualquer parte, pois crua pinica a garganta.
    sowing: Plante os dedos laterais, ou o topo de um cormo colhido com os talos, em sulcos quentes e molhados.
    soil: Pesado, rico e úmido, até beira de brejo onde outras culturas não vão.
    toxic: Cristais de oxalato em toda a planta crua queimam e incham a boca de porcos, ruminantes, cavalos e coelhos.
  it:
    name: Taro
    synonyms: [Colocasia]
    care: Non fargli mai patire la sete e rincalza mentre il cormo ingrossa. Scava quando le foglie ingialliscono e rimpiccioliscono, e cuoci bene ogni parte, perché cruda brucia la gola.
    sowing: Pianta i cormi laterali, o la testa di uno raccolto con i piccioli, in solchi caldi e bagnati.
    soil: Pesante, ricco e umido, anche la sponda di un fosso troppo fradicia per altro.
    toxic: I cristalli di ossalato di tutta la pianta cruda bruciano e gonfiano la bocca a maiali, ruminanti, cavalli e conigli.
  tr:
    name: Gölevez
    synonyms: [Kolakas, Taro]
    care: Hiç susuz bırakmayın ve yumru büyürken dibine toprak çekin. Yapraklar sararıp küçülünce sökün; çiğken boğazı yaktığı için her yerini iyice pişirin.
    sowing: Yavru yumruları ya da hasat edilen yumrunun saplı tepesini sıcak, ıslak karıklara dikin.
    soil: Ağır, verimli ve ıslak toprak; başka ürünün olmadığı ark kenarı bile uyar.
    toxic: Çiğ bitkinin her yerindeki oksalat iğneleri domuz, geviş getiren, at ve tavşanların ağzını yakıp şişirir.
  ar:
    name: قلقاس
    synonyms: [تارو]
    care: لا تدعه يعطش أبدًا، وكوّم التراب حول قاعدته مع تضخم الكورمة. اقلعه حين تصفرّ أوراقه وتصغر، واطبخ كل أجزائه جيدًا لأنه يلسع الحلق نيئًا.
    sowing: اغرس الفكوك الصغيرة أو قمة كورمة محصودة بأعناق أوراقها في أثلام دافئة مبتلة.
    soil: تربة ثقيلة غنية رطبة، ولو حافة ترعة لا يصلح فيها غيره.
    toxic: بلورات الأكسالات في كل أجزائه النيئة تلهب وتورّم أفواه الخنازير والمجترات والخيول والأرانب.
