botanical: Rheum rhabarbarum
family: Polygonaceae
group: vegetable
life: perennial
part: leaf
sun: partial
frost: hardy
waterEveryDays: 6
soilPh: [5.8, 6.8]
spacingCm: 90
weeks:
  plantOut: [-6, 0]
autumnWeeks: [-2, 4]
problems: [root-rot, leaf-spot, slugs]
text:
  en:
    name: Rhubarb
    synonyms: [Pieplant]
    care: Pull stalks with a twist, never more than half at once, and rest the plant from midsummer. An upturned bin in late winter forces early pink stems.
    sowing: Set a divided crown with its buds at the surface, and leave it unpicked for a year.
    soil: Heavy and moist, mulched with manure around but not over the crown.
    toxic: The leaves are poisonous to all livestock and to people, goats and pigs being frequent victims.
  es:
    name: Ruibarbo
    synonyms: []
    care: Arranca los tallos girándolos, nunca más de la mitad, y déjalo descansar desde pleno verano. Un cubo boca abajo a fines de invierno adelanta tallos rosados.
    sowing: Planta un trozo de cepa con las yemas a ras de suelo y no coseches en un año.
    soil: Fuerte y fresco, con estiércol alrededor de la cepa pero no encima.
    toxic: Las hojas son venenosas para todo el ganado y las personas; cabras y cerdos son víctimas frecuentes.
  fr:
    name: Rhubarbe
    synonyms: []
    care: Tirez les pétioles en tournant, jamais plus de la moitié, et laissez-la souffler dès le plein été. Un seau retourné en fin d'hiver force des tiges roses précoces.
    sowing: Plantez un éclat, bourgeons au ras du sol, et ne cueillez rien pendant un an.
    soil: Lourd et frais, paillé de fumier autour de la souche mais pas dessus.
    toxic: Les feuilles sont toxiques pour tout le bétail et pour l'homme ; chèvres et porcs en sont souvent victimes.
  de:
    name: Rhabarber
    synonyms: []
    care: Stiele herausdrehen, nie mehr als die Hälfte, und ab der Sonnenwende ruhen lassen. Ein übergestülpter Eimer im Spätwinter treibt frühe rosa Stangen.
    sowing: Ein Teilstück mit den Knospen auf Bodenhöhe setzen und ein Jahr nicht ernten.
    soil: Schwer und feucht, mit Mist um den Stock, aber nicht darauf.
    toxic: Die Blätter sind für alles Vieh und für Menschen giftig; oft trifft es Ziegen und Schweine.
  pt:
    name: Ruibarbo
    synonyms: []
    care: Puxe os talos torcendo, nunca mais da metade, e deixe-o descansar a partir do meio do verão. Um balde emborcado no fim do inverno adianta talos rosados.
    sowing: Plante um pedaço da touceira com as gemas rentes ao chão e não colha por um ano.
    soil: Pesado e úmido, com esterco ao redor da coroa, mas não sobre ela.
    toxic: As folhas são venenosas para todos os animais e para pessoas; cabras e porcos são vítimas frequentes.
  it:
    name: Rabarbaro
    synonyms: []
    care: Sfila le coste con una torsione, mai più della metà, e fallo riposare da metà estate. Un secchio capovolto a fine inverno anticipa gambi rosa.
    sowing: Pianta un pezzo di rizoma con le gemme a fior di terra e non raccogliere per un anno.
    soil: Pesante e fresco, pacciamato di letame attorno al ceppo ma non sopra.
    toxic: Le foglie sono velenose per tutto il bestiame e per l'uomo; capre e maiali ne sono spesso vittime.
  tr:
    name: Ravent
    synonyms: [Bahçe ışgını]
    care: Sapları burarak çekin, yarısından fazlasını almayın ve yaz ortasından sonra dinlendirin. Kış sonunda üstüne kapatılan kova erken pembe saplar verir.
    sowing: Ayrılmış kök parçasını gözleri yüzeyde kalacak biçimde dikin ve bir yıl toplamayın.
    soil: Ağır ve nemli toprak; gübre tacın üstüne değil çevresine serilir.
    toxic: Yaprakları bütün çiftlik hayvanları ve insanlar için zehirlidir; en çok keçi ve domuzlar etkilenir.
  ar:
    name: راوند
    synonyms: [ريباس]
    care: تُسحب الأعناق بليّها دون تجاوز نصفها، ويُراح النبات من منتصف الصيف. ودلو مقلوب عليه في آخر الشتاء يعجّل بأعناق وردية.
    sowing: تُغرس قطعة من التاج وبراعمها عند السطح، ولا يُجنى منها عامًا.
    soil: تربة ثقيلة رطبة، يُفرش السماد حول التاج لا فوقه.
    toxic: أوراقه سامة لكل الماشية وللإنسان، وكثيرًا ما تصيب الماعز والخنازير.
