botanical: Musa acuminata
family: Musaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: tender
waterEveryDays: 3
harvest: { days: 365, from: transplanting }
soilPh: [5.5, 7.0]
spacingCm: 250
weeks:
  plantOut: [3, 14]
problems: [fusarium-wilt, leaf-spot, weevils, root-knot-nematodes, thrips]
text:
  en:
    name: Banana
    synonyms: [Dessert banana, Dwarf Cavendish]
    care: Each stem fruits once, so fell it after harvest and keep just one follower and one small sucker. Feed heavily with manure and potash, prop the bunch and shelter the leaves from wind.
    sowing: Plant a narrow-leaved sword sucker from a healthy clump, or a tissue-cultured plant, in warm, wet weather.
    soil: Deep, rich in organic matter and constantly moist, with no standing water.
  es:
    name: Banano
    synonyms: [Plátano, Platanera, Banana, Guineo, Cambur]
    care: Cada tallo produce una vez; córtalo tras la cosecha y deja solo un hijo y un nieto. Abona mucho con estiércol y potasio, apuntala el racimo y protege las hojas del viento.
    sowing: Planta un hijo de espada de una mata sana, o una planta de laboratorio, con tiempo cálido y húmedo.
    soil: Profundo, con mucha materia orgánica y humedad constante, sin agua estancada.
  fr:
    name: Bananier
    synonyms: [Banane]
    care: Chaque tige ne produit qu'une fois ; abattez-la après la récolte en gardant un successeur et un petit rejet. Apportez beaucoup de fumier et de potasse, étayez le régime et abritez du vent.
    sowing: Plantez un rejet baïonnette d'une touffe saine, ou un vitroplant, par temps chaud et humide.
    soil: Profond, riche en matière organique et toujours frais, sans flaques.
  de:
    name: Banane
    synonyms: [Bananenstaude, Obstbanane]
    care: Jeder Scheinstamm trägt einmal, daher nach der Ernte fällen und nur einen Nachfolger und ein Kindel belassen. Reichlich Mist und Kali geben, das Büschel stützen und vor Wind schützen.
    sowing: Einen schmalblättrigen Schössling gesunder Stauden oder eine Pflanze aus Gewebekultur bei feuchtwarmem Wetter setzen.
    soil: Tief, reich an organischer Masse und ständig feucht, ohne stehendes Wasser.
  pt:
    name: Bananeira
    synonyms: [Banana]
    care: Cada pé produz uma vez; corte-o após a colheita e deixe só um filho e um neto. Adube bem com esterco e potássio, escore o cacho e proteja as folhas do vento.
    sowing: Plante muda tipo chifre de touceira sadia, ou muda de laboratório, em tempo quente e chuvoso.
    soil: Profundo, com muita matéria orgânica e umidade constante, sem água parada.
  it:
    name: Banano
    synonyms: [Banana]
    care: Ogni fusto produce una volta; abbattilo dopo la raccolta e tieni solo un successore e un piccolo pollone. Abbonda con letame e potassio, puntella il casco e ripara le foglie dal vento.
    sowing: Pianta un pollone a foglie strette di un cespo sano, o una piantina micropropagata, con tempo caldo e umido.
    soil: Profondo, ricco di sostanza organica e sempre umido, senza acqua ferma.
  tr:
    name: Muz
    synonyms: [Anamur muzu]
    care: Her gövde bir kez doğurur; hasattan sonra kesip yalnız bir yedek ve bir küçük fide bırakın. Bol ahır gübresi ve potasyum verin, hevengi destekleyin, rüzgârdan koruyun.
    sowing: Sağlıklı ocaktan alınmış kılıç yapraklı fideyi veya doku kültürü fidesini sıcak, nemli havada dikin.
    soil: Derin, organik maddesi bol ve hep nemli, ama su birikmeyen toprak.
  ar:
    name: الموز
    synonyms: [بنان]
    care: تثمر كل ساق مرة واحدة، فاقطعها بعد الجني وأبقِ خلفة كبيرة وأخرى صغيرة. أكثر من السماد البلدي والبوتاس، واسند السباطة واحمِ الأوراق من الريح.
    sowing: اغرس خلفة سيفية الأوراق من جورة سليمة، أو شتلة أنسجة، في جو دافئ رطب.
    soil: عميقة غنية بالمادة العضوية دائمة الرطوبة، بلا ماء راكد.
