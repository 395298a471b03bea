botanical: Citrus sinensis
family: Rutaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: halfHardy
waterEveryDays: 7
soilPh: [5.5, 6.8]
spacingCm: 500
weeks:
  plantOut: [2, 10]
problems: [citrus-greening, scale-insects, fruit-flies, root-rot, leaf-miners]
text:
  en:
    name: Orange
    synonyms: [Sweet orange]
    care: Feed from spring to late summer and water deeply under the canopy, keeping the trunk dry. Taste before picking, since colour depends on cool nights and oranges never sweeten once cut.
    sowing: Plant a certified grafted tree in warmed ground, no deeper than in its pot, and whitewash the bare stem.
    soil: Well-aired sandy loam without a hard pan or salty water.
  es:
    name: Naranjo
    synonyms: [Naranja, Naranjo dulce, China]
    care: Abona de primavera a finales de verano y riega a fondo bajo la copa sin mojar el tronco. Prueba antes de cosechar, pues el color depende del fresco nocturno y la naranja cortada ya no se endulza.
    sowing: Planta un injerto certificado con la tierra ya templada, a la altura de la maceta, y encala el tallo.
    soil: Franco arenoso y aireado, sin capas duras ni agua salobre.
  fr:
    name: Oranger
    synonyms: [Orange, Oranger doux]
    care: Nourrissez du printemps à la fin de l'été et arrosez copieusement sans mouiller le tronc. Goûtez avant de cueillir, car la couleur dépend des nuits fraîches et l'orange coupée ne se sucre plus.
    sowing: Installez un plant greffé certifié en terre réchauffée, sans enterrer la motte, et chaulez la tige nue.
    soil: Sablo-limoneux et aéré, sans semelle dure ni eau saumâtre.
  de:
    name: Orange
    synonyms: [Apfelsine, Orangenbaum]
    care: Vom Frühjahr bis zum Spätsommer düngen und durchdringend wässern, ohne den Stamm zu benetzen. Vor der Ernte kosten, denn die Farbe kommt von kühlen Nächten und gepflückte Orangen süßen nicht nach.
    sowing: Zertifizierte Veredelungen in erwärmten Boden setzen, nicht tiefer als im Topf, und den nackten Stamm weißen.
    soil: Luftiger sandiger Lehm ohne Sperrschicht und ohne salziges Gießwasser.
  pt:
    name: Laranjeira
    synonyms: [Laranja, Laranja-doce]
    care: Adube da primavera ao fim do verão e regue a fundo sob a copa, sem molhar o tronco. Prove antes de colher, pois a cor depende de noites frescas e a laranja colhida não adoça.
    sowing: Plante muda enxertada certificada em terra já aquecida, sem afundar o torrão, e caie o caule.
    soil: Franco-arenoso e arejado, sem camada dura nem água salobra.
  it:
    name: Arancio
    synonyms: [Arancia, Arancio dolce]
    care: Concima dalla primavera a fine estate e irriga a fondo sotto la chioma senza bagnare il tronco. Assaggia prima di raccogliere, perché il colore dipende dalle notti fresche e l'arancia colta non addolcisce.
    sowing: Pianta un innesto certificato in terra già tiepida, alla profondità del vaso, e imbianca il fusto a calce.
    soil: Franco-sabbioso e arieggiato, senza strati duri né acqua salmastra.
  tr:
    name: Portakal
    synonyms: [Portakal ağacı]
    care: İlkbahardan yaz sonuna dek gübreleyin, gövdeyi ıslatmadan taç altını derin sulayın. Toplamadan önce tadına bakın; rengi serin geceler verir ve kesilen portakal artık tatlanmaz.
    sowing: Sertifikalı aşılı fidanı toprak ısınınca, saksıdaki derinliğinde dikin ve çıplak gövdesini kireçle badanalayın.
    soil: Sert tabakası ve tuzlu suyu olmayan, havadar kumlu tın.
  ar:
    name: البرتقال
    synonyms: [لتشين, تشينة, بردقان]
    care: سمّد من الربيع إلى أواخر الصيف واسقِ بعمق تحت الشجرة دون بلّ الجذع. تذوّق قبل القطف، فاللون تصنعه الليالي الباردة والبرتقال لا يحلو بعد قطفه.
    sowing: اغرس شتلة مطعّمة موثقة بعد دفء الأرض، بعمقها في الأصيص، وادهن ساقها بالجير.
    soil: طميية رملية مهوّاة، بلا طبقة صماء ولا ماء مالح.
