botanical: Prunus cerasus
family: Rosaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 12
soilPh: [6.0, 6.8]
spacingCm: 400
weeks:
  plantOut: [-8, -2]
autumnWeeks: [0, 6]
problems: [brown-rot, leaf-spot, shot-hole, birds]
text:
  en:
    name: Sour cherry
    synonyms: [Morello, Tart cherry]
    care: Morellos bear on last year's shoots, so cut back fruited wood after picking or the branches become bare whips. Remove tips that wilt at blossom time, well into healthy wood.
    sowing: Plant a single dormant tree, as most pollinate themselves. It will even crop fanned on a shady wall.
    soil: Undemanding, and content with poorer, drier ground than sweet cherry.
    toxic: Leaves, root suckers and kernels hold cyanide compounds, most dangerous to cattle, sheep and goats once wilted or crushed.
  es:
    name: Guindo
    synonyms: [Guinda, Cerezo ácido, Cereza agria]
    care: Fructifica en los ramos del año anterior, así que renuévalos tras la cosecha o quedarán largos y pelados. Corta hasta madera sana las puntas que se sequen en floración.
    sowing: Basta plantar un árbol en reposo, pues casi todos son autofértiles. Produce incluso contra un muro sombreado.
    soil: Poco exigente, se conforma con tierra más pobre y seca que el cerezo.
    toxic: Hojas, rebrotes y semillas contienen compuestos de cianuro, más peligrosos para vacas, ovejas y cabras una vez marchitos o machacados.
  fr:
    name: Cerisier acide
    synonyms: [Griottier, Griotte, Cerise aigre]
    care: Le griottier produit sur le bois de l'an passé ; rabattez-le après la cueillette, sinon il se dégarnit. Coupez jusqu'au bois sain les pousses qui sèchent à la floraison.
    sowing: Un seul arbre, planté hors végétation, suffit le plus souvent. Il fructifie même palissé sur un mur ombragé.
    soil: Peu exigeant, il accepte une terre plus pauvre et sèche que le bigarreautier.
    toxic: Feuilles, drageons et amandes sont cyanogènes, surtout dangereux pour bovins, moutons et chèvres une fois flétris ou écrasés.
  de:
    name: Sauerkirsche
    synonyms: [Weichsel, Schattenmorelle]
    care: Schattenmorellen tragen am vorjährigen Holz, daher nach der Ernte zurückschneiden, sonst entstehen kahle Peitschentriebe. Zur Blüte welkende Spitzen bis weit ins gesunde Holz entfernen.
    sowing: Ein einzelner, in der Ruhezeit gesetzter Baum genügt meist. Er trägt sogar als Fächer an einer absonnigen Wand.
    soil: Anspruchslos, kommt mit magererem, trockenerem Boden aus als die Süßkirsche.
    toxic: Blätter, Wurzelschosse und Kerne enthalten Blausäureverbindungen, die welk oder zerquetscht besonders Rinder, Schafe und Ziegen gefährden.
  pt:
    name: Ginjeira
    synonyms: [Ginja, Cereja-ácida]
    care: Frutifica nos ramos do ano anterior, por isso renove-os após a colheita ou ficarão compridos e pelados. Corte até a madeira sã as pontas que murcharem na florada.
    sowing: Basta plantar uma árvore dormente, pois quase todas são autoférteis. Produz até junto a um muro sombreado.
    soil: Pouco exigente, aceita terra mais pobre e seca que a cerejeira.
    toxic: Folhas, rebentos e sementes têm compostos de cianeto, mais perigosos para bovinos, ovinos e caprinos quando murchos ou esmagados.
  it:
    name: Ciliegio acido
    synonyms: [Amarena, Visciola, Marasca]
    care: Produce sui rami dell'anno prima, quindi rinnovali dopo la raccolta o resteranno lunghi e spogli. Taglia fino al legno sano le punte che seccano in fioritura.
    sowing: Di solito basta un solo albero, piantato durante il riposo. Fruttifica persino a ventaglio su un muro ombroso.
    soil: Frugale, si accontenta di terra più magra e asciutta del ciliegio dolce.
    toxic: Foglie, polloni e semi contengono composti cianogenetici, pericolosi per bovini, pecore e capre soprattutto se appassiti o schiacciati.
  tr:
    name: Vişne
    synonyms: [Kütahya vişnesi]
    care: Geçen yılın sürgünlerinde meyve verir; hasattan sonra kısaltmazsanız dallar çıplaklaşıp kamçılaşır. Çiçek zamanı kuruyan uçları sağlam odunun epey içinden kesin.
    sowing: Çoğu kendini tozladığından yapraksız dönemde tek fidan dikmek yeter. Gölgeli bir duvar önünde bile ürün verir.
    soil: Kanaatkârdır, kiraza göre daha zayıf ve kuru toprakla yetinir.
    toxic: Yaprak, dip sürgünü ve çekirdek içindeki siyanürlü bileşikler, özellikle solunca veya ezilince sığır, koyun ve keçiyi zehirler.
  ar:
    name: الكرز الحامض
    synonyms: [وشنة, فشنة]
    care: يثمر على أغصان العام الماضي، فجدّدها بعد القطاف وإلا طالت وتعرّت. اقطع الأطراف التي تذبل وقت الإزهار حتى تبلغ الخشب السليم.
    sowing: تكفي شجرة واحدة تُغرس ساكنة، فمعظم أصنافه ذاتية التلقيح. يثمر حتى بمحاذاة جدار ظليل.
    soil: قنوع، يرضى بأرض أفقر وأجف مما يطلبه الكرز الحلو.
    toxic: في الأوراق والسرطانات ولب النوى مركبات سيانيد يشتد خطرها على الأبقار والأغنام والماعز عند الذبول أو السحق.
