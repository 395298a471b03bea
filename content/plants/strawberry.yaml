botanical: Fragaria × ananassa
family: Rosaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 3
harvest: { days: 90, from: transplanting }
soilPh: [5.8, 6.8]
spacingCm: 30
weeks:
  plantOut: [-4, 2]
autumnWeeks: [-12, -6]
problems: [grey-mould, slugs, birds, spider-mites, verticillium-wilt]
text:
  en:
    name: Strawberry
    synonyms: [Garden strawberry]
    care: Tuck straw under the trusses as the flowers fade, and water without wetting the berries. Cut off unwanted runners, and start a new bed on fresh ground every three or four years.
    sowing: Set rooted runners with the crown exactly at soil level. Late summer planting gives a full crop the next year.
    soil: Humus-rich, weed-free loam that has not lately grown potatoes or tomatoes.
  es:
    name: Fresa
    synonyms: [Frutilla, Fresón, Fresal]
    care: Pon paja bajo los racimos al caer los pétalos y riega sin mojar la fruta. Corta los estolones que sobren y cambia el fresal de sitio cada tres o cuatro años.
    sowing: Planta estolones enraizados con la corona justo a ras de suelo. Puestos a finales de verano, rinden de lleno al año siguiente.
    soil: Franco, con humus y limpio, sin papas ni tomates en años recientes.
  fr:
    name: Fraisier
    synonyms: [Fraise]
    care: Glissez de la paille sous les hampes à la défloraison et arrosez sans mouiller les fruits. Coupez les stolons inutiles et déplacez la fraiseraie tous les trois ou quatre ans.
    sowing: Repiquez des stolons enracinés, le collet juste au ras du sol. Plantés en fin d'été, ils donnent pleinement l'année suivante.
    soil: Humifère et propre, sans culture récente de pommes de terre ou de tomates.
  de:
    name: Erdbeere
    synonyms: [Gartenerdbeere]
    care: Zum Ende der Blüte Stroh unterlegen und gießen, ohne die Beeren zu benetzen. Überzählige Ausläufer abschneiden und alle drei bis vier Jahre ein neues Beet an anderer Stelle anlegen.
    sowing: Bewurzelte Ableger mit dem Herz genau auf Bodenhöhe setzen. Spätsommerpflanzung bringt im Folgejahr die volle Ernte.
    soil: Humoser, unkrautfreier Lehm, auf dem zuletzt weder Kartoffeln noch Tomaten standen.
  pt:
    name: Morangueiro
    synonyms: [Morango]
    care: Ponha palha sob os cachos quando as pétalas caírem e regue sem molhar os frutos. Corte os estolhos que sobrarem e mude o canteiro de lugar a cada três ou quatro anos.
    sowing: Plante mudas com a coroa bem ao nível do solo. Plantadas no fim do verão, rendem plenamente na safra seguinte.
    soil: Franco, rico em húmus e limpo, sem batata nem tomate nos últimos anos.
  it:
    name: Fragola
    synonyms: [Fragola coltivata]
    care: Metti paglia sotto i grappoli a fine fioritura e annaffia senza bagnare i frutti. Taglia gli stoloni superflui e rifai il fragoleto altrove ogni tre o quattro anni.
    sowing: Trapianta stoloni radicati con il colletto a filo del terreno. Messi a fine estate, producono appieno l'anno dopo.
    soil: Umifero e pulito, non coltivato di recente a patate o pomodori.
  tr:
    name: Çilek
    synonyms: [Bahçe çileği]
    care: Çiçekler dökülürken salkımların altına saman serin ve meyveyi ıslatmadan sulayın. Gereksiz kolları kesin, üç dört yılda bir başka yerde yeni çileklik kurun.
    sowing: Köklü fideleri göbeği tam toprak hizasında kalacak şekilde dikin. Yaz sonu dikimi ertesi yıl tam ürün verir.
    soil: Yakın zamanda patates veya domates ekilmemiş, humuslu ve otsuz tın.
  ar:
    name: الفراولة
    synonyms: [فريز, توت الأرض, فريزة, شليك]
    care: افرش القش تحت العناقيد عند ذبول الأزهار واسقِ دون بلّ الثمار. قصّ المدادات الزائدة وانقل الحوض إلى أرض جديدة كل ثلاث سنوات أو أربع.
    sowing: اغرس المدادات المجذّرة وتاجها بمستوى التربة تمامًا. الغرس أواخر الصيف يعطي محصولًا كاملًا في الموسم التالي.
    soil: طميية غنية بالدبال نظيفة من الأعشاب، لم تُزرع حديثًا بطاطس أو طماطم.
