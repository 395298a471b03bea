botanical: Solanum tuberosum
family: Solanaceae
group: vegetable
life: annual
part: root
sun: full
frost: tender
waterEveryDays: 5
harvest:
  days: 105
  from: sowing
soilPh: [5.0, 6.2]
spacingCm: 35
depthCm: 10
weeks:
  sow: [-3, 4]
problems: [late-blight, colorado-beetle, common-scab, wireworms, early-blight]
text:
  en:
    name: Potato
    synonyms: [Spud]
    care: Earth up as the stems grow, to keep light off the tubers and late frost off the shoots. Dig earlies at flowering, but let maincrops die down and set their skins before storing.
    sowing: Sprout certified seed tubers in a cool, light room, then plant them in furrows with the shoots upwards.
    soil: Loose, manured and on the acid side, since lime encourages scab.
    toxic: Haulm, berries, sprouts and green tubers contain solanine, poisonous to pigs, horses, ruminants, rabbits and poultry.
  es:
    name: Patata
    synonyms: [Papa]
    care: Aporca según crecen los tallos para librar los tubérculos de la luz y los brotes de heladas tardías. Saca las tempranas en flor; las de guardar, con la mata seca y la piel firme.
    sowing: Pregermina tubérculos certificados en un cuarto fresco y luminoso y ponlos en surcos con los brotes hacia arriba.
    soil: Suelto, estercolado y algo ácido, ya que la cal favorece la sarna.
    toxic: Matas, bayas, brotes y tubérculos verdes contienen solanina, tóxica para cerdos, caballos, rumiantes, conejos y aves.
  fr:
    name: Pomme de terre
    synonyms: [Patate]
    care: Buttez au fil de la pousse pour protéger les tubercules de la lumière et les tiges des gelées tardives. Arrachez les primeurs en fleur, celles de garde une fois les fanes sèches.
    sowing: Faites germer des plants certifiés au frais et à la lumière, puis posez-les en sillon, germes en haut.
    soil: Meuble, fumé et plutôt acide, car la chaux favorise la gale.
    toxic: Fanes, baies, germes et tubercules verdis contiennent de la solanine, toxique pour porcs, chevaux, ruminants, lapins et volailles.
  de:
    name: Kartoffel
    synonyms: [Erdapfel, Grumbeere]
    care: Mit dem Wachstum anhäufeln, das schützt die Knollen vor Licht und die Triebe vor Spätfrost. Frühkartoffeln ab der Blüte ernten, Lagersorten erst schalenfest nach dem Absterben des Krauts.
    sowing: Zertifiziertes Pflanzgut kühl und hell vorkeimen und mit den Keimen nach oben in Furchen legen.
    soil: Locker, mit Mist versorgt und eher sauer, denn Kalk fördert Schorf.
    toxic: Kraut, Beeren, Keime und grüne Knollen enthalten Solanin, giftig für Schweine, Pferde, Wiederkäuer, Kaninchen und Geflügel.
  pt:
    name: Batata
    synonyms: [Batata-inglesa, Batatinha, Semilha]
    care: Faça a amontoa conforme as hastes crescem, protegendo os tubérculos da luz e os brotos da geada. Arranque as precoces na florada e as de guardar com a rama seca e a casca firme.
    sowing: Deixe a batata-semente certificada brotar em lugar fresco e claro e plante em sulcos, com os brotos para cima.
    soil: Solto, estercado e um tanto ácido, pois o calcário favorece a sarna.
    toxic: Rama, bagas, brotos e tubérculos verdes contêm solanina, tóxica para porcos, cavalos, ruminantes, coelhos e aves.
  it:
    name: Patata
    synonyms: []
    care: Rincalza man mano che gli steli crescono, per riparare i tuberi dalla luce e i getti dalle brinate. Scava le novelle in fioritura, quelle da serbo a pianta secca e buccia ben formata.
    sowing: Fai pregermogliare tuberi certificati in un locale fresco e luminoso, poi posali nei solchi con i germogli in su.
    soil: Sciolto, letamato e un po' acido, perché la calce favorisce la scabbia.
    toxic: Steli, bacche, germogli e tuberi verdi contengono solanina, velenosa per maiali, cavalli, ruminanti, conigli e pollame.
  tr:
    name: Patates
    synonyms: [Kartol, Kumpir]
    care: Yumruları ışıktan, sürgünleri geç dondan korumak için saplar uzadıkça boğaz doldurun. Erkencileri çiçekte, kışlıkları ise sapı kuruyup kabuğu pekişince sökün.
    sowing: Sertifikalı tohumluğu serin, aydınlık odada filizlendirin ve filizleri yukarı bakacak biçimde karıklara dizin.
    soil: Gevşek, gübreli ve hafif asitli olmalı; kireç uyuzu artırır.
    toxic: Sap, meyve, filiz ve yeşermiş yumrulardaki solanin domuz, at, geviş getiren, tavşan ve kanatlıları zehirler.
  ar:
    name: بطاطس
    synonyms: [بطاطا, بتيتة]
    care: كوّم التراب كلما طالت السيقان لتحجب الضوء عن الدرنات وتقي النموات الصقيع المتأخر. اقلع المبكرة عند الإزهار، وأخّر محصول التخزين حتى يجف العرش وتتماسك القشرة.
    sowing: نبّت تقاوي معتمدة في غرفة باردة مضيئة، ثم ضعها في الأثلام وبراعمها إلى أعلى.
    soil: تربة مفككة مسمدة تميل إلى الحموضة، لأن الجير يشجع الجرب.
    toxic: العرش والثمار والبراعم والدرنات المخضرّة تحوي السولانين السام للخنازير والخيول والمجترات والأرانب والدواجن.
