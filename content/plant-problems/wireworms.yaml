kind: pest
text:
  en:
    name: Wireworms
    signs: Stiff orange-brown larvae bore narrow holes in tubers and roots and kill seedlings, above all on newly broken grassland.
    remedy: Cultivate several times to expose them to birds, and trap them in buried potato halves. Keep root crops off old turf for a few years and lift early.
  es:
    name: Gusanos de alambre
    signs: Larvas rígidas y anaranjadas perforan tubérculos y raíces y matan plántulas, sobre todo en praderas recién roturadas.
    remedy: Labra varias veces para exponerlos a las aves y atrápalos con mitades de patata o papa enterradas. No cultives raíces en antiguos prados durante unos años y cosecha pronto.
  fr:
    name: Taupins
    signs: Des larves raides et orangées percent tubercules et racines et tuent les plantules, surtout après une prairie retournée.
    remedy: Travaillez le sol plusieurs fois pour les livrer aux oiseaux et piégez-les avec des demi-pommes de terre enterrées. Évitez les légumes-racines quelques années après prairie et récoltez tôt.
  de:
    name: Drahtwürmer
    signs: Harte, orangebraune Larven bohren enge Löcher in Knollen und Wurzeln und töten Sämlinge, besonders nach Wiesenumbruch.
    remedy: Den Boden mehrmals bearbeiten, damit Vögel sie finden, und mit vergrabenen Kartoffelhälften ködern. Nach Grünland einige Jahre kein Wurzelgemüse anbauen und früh roden.
  pt:
    name: Larva-arame
    signs: Larvas rígidas e alaranjadas furam tubérculos e raízes e matam plântulas, sobretudo em pasto recém-arado.
    remedy: Revolva a terra várias vezes para expô-las às aves e capture com metades de batata enterradas. Evite raízes em antigo pasto por alguns anos e colha cedo.
  it:
    name: Ferretti
    signs: Larve rigide color arancio forano tuberi e radici e uccidono le plantule, soprattutto su prati appena rotti.
    remedy: Lavorare più volte il terreno per esporle agli uccelli e catturarle con mezze patate interrate. Evitare ortaggi da radice per qualche anno dopo il prato e raccogliere presto.
  tr:
    name: Tel kurtları
    signs: Sert, turuncu kahverengi larvalar özellikle yeni bozulmuş çayırda yumru ve kökleri deler, fideleri öldürür.
    remedy: Kuşlar toplasın diye toprağı birkaç kez işleyin, gömülü yarım patateslerle tuzaklayın. Eski çayıra birkaç yıl kök bitkisi ekmeyin ve erken sökün.
  ar:
    name: الديدان السلكية
    signs: يرقات صلبة برتقالية بنية تثقب الدرنات والجذور وتقتل البادرات، خاصة في المراعي المحروثة حديثًا.
    remedy: احرث مرات لتكشفها للطيور، واصطدها بأنصاف بطاطس مدفونة. لا تزرع الجذريات بعد المرعى بضع سنوات، وبكّر بالقلع.
