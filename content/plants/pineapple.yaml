botanical: Ananas comosus
family: Bromeliaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: tender
waterEveryDays: 10
harvest: { days: 520, from: transplanting }
soilPh: [4.5, 6.0]
spacingCm: 40
weeks:
  plantOut: [4, 16]
problems: [mealybugs, root-rot, root-knot-nematodes, scale-insects]
text:
  en:
    name: Pineapple
    synonyms: [Ananas]
    care: Weed carefully, as it competes poorly, and give dilute feed over the leaves. Shade the fruit from scorching and cut it when the base yellows, leaving one sucker for a second crop.
    sowing: Dry suckers, slips or crowns for a week, then set them shallowly in double rows. Crowns are slowest to fruit.
    soil: Acid, sandy and ridged for drainage; lime starves it of iron.
  es:
    name: Piña
    synonyms: [Ananá, Ananás]
    care: Deshierba bien, porque compite mal, y abona diluido sobre las hojas. Protege el fruto del sol fuerte y córtalo cuando amarillee la base, dejando un hijo para la segunda cosecha.
    sowing: Orea hijos o coronas una semana y plántalos someros en doble hilera. Las coronas tardan más en producir.
    soil: Ácido, arenoso y en camellones; la cal la deja sin hierro.
  fr:
    name: Ananas
    synonyms: [Ananas Victoria]
    care: Désherbez avec soin, car il supporte mal la concurrence, et fertilisez dilué sur les feuilles. Ombrez le fruit et coupez-le quand sa base jaunit, en laissant un rejet pour une seconde récolte.
    sowing: Faites sécher rejets ou couronnes une semaine, puis plantez peu profond en doubles rangs. Les couronnes produisent plus tard.
    soil: Acide, sableux et billonné ; le calcaire le prive de fer.
  de:
    name: Ananas
    synonyms: [Ananaspflanze]
    care: Sorgfältig jäten, da sie konkurrenzschwach ist, und verdünnt übers Blatt düngen. Die Frucht vor Sonnenbrand schützen, bei gelber Basis schneiden und ein Kindel für die zweite Ernte stehen lassen.
    sowing: Kindel oder Schöpfe eine Woche antrocknen lassen und flach in Doppelreihen setzen. Schöpfe tragen am spätesten.
    soil: Sauer, sandig und zu Dämmen gezogen; Kalk führt zu Eisenmangel.
  pt:
    name: Abacaxi
    synonyms: [Ananás, Abacaxizeiro]
    care: Capine com cuidado, pois compete mal com o mato, e adube diluído sobre as folhas. Proteja o fruto do sol e corte quando a base amarelar, deixando um rebento para a soca.
    sowing: Cure filhotes, rebentos ou coroas por uma semana e plante raso em fileiras duplas. As coroas demoram mais a produzir.
    soil: Ácido, arenoso e em leiras; calcário em excesso o deixa sem ferro.
  it:
    name: Ananas
    synonyms: [Ananasso]
    care: Diserba con cura, perché soffre la concorrenza, e concima diluito sulle foglie. Ombreggia il frutto e taglialo quando la base ingiallisce, lasciando un pollone per il secondo raccolto.
    sowing: Fai asciugare polloni o corone una settimana e piantali poco profondi in file binate. Le corone fruttificano più tardi.
    soil: Acido, sabbioso e sistemato a porche; il calcare lo priva del ferro.
  tr:
    name: Ananas
    synonyms: [Ananas bitkisi]
    care: Otla yarışamadığı için özenle ot alın ve seyreltik gübreyi yapraktan verin. Meyveyi güneş yanığından koruyun, dibi sararınca kesin ve ikinci ürün için bir sürgün bırakın.
    sowing: Yan sürgünleri veya tepeleri bir hafta kurutup çift sıraya yüzlek dikin. En geç tepeler meyve verir.
    soil: Asitli, kumlu ve sırt yapılmış toprak; kireç onu demirsiz bırakır.
  ar:
    name: الأناناس
    synonyms: []
    care: عشّب بعناية لأنه ضعيف المنافسة، وسمّده بمحلول مخفف على الأوراق. ظلّل الثمرة واقطعها حين تصفرّ قاعدتها، واترك خلفة واحدة لمحصول ثانٍ.
    sowing: جفّف الخلفات أو التيجان أسبوعًا ثم اغرسها سطحيًا في صفوف مزدوجة. التيجان أبطؤها إثمارًا.
    soil: حمضية رملية مرفوعة خطوطًا، فالكلس يحرمه الحديد.
