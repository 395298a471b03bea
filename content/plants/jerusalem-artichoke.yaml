botanical: Helianthus tuberosus
family: Asteraceae
group: vegetable
life: perennial
part: root
sun: full
frost: hardy
waterEveryDays: 7
harvest:
  days: 150
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 40
depthCm: 12
weeks:
  sow: [-6, 2]
autumnWeeks: [0, 4]
problems: [white-mould, powdery-mildew, rodents, slugs]
text:
  en:
    name: Jerusalem artichoke
    synonyms: [Sunchoke, Sunroot]
    care: Shorten the towering stems in late summer if wind rocks them. Dig through the winter as needed, because the thin-skinned tubers shrivel indoors and are sweeter after frost.
    sowing: Plant tubers in a corner they can keep for good, since every scrap left behind grows again.
    soil: Almost anything but a bog; sand gives smoother tubers that lift clean.
  es:
    name: Tupinambo
    synonyms: [Topinambur, Pataca, Aguaturma]
    care: Acorta sus altísimos tallos a finales de verano si el viento los sacude. Cava en invierno según necesites, porque los tubérculos se arrugan en casa y son más dulces tras las heladas.
    sowing: Plántalo en un rincón donde pueda quedarse para siempre, pues rebrota de cualquier trozo olvidado.
    soil: Casi cualquiera salvo un pantano; en arena salen tubérculos más lisos y limpios.
  fr:
    name: Topinambour
    synonyms: [Artichaut de Jérusalem]
    care: Raccourcissez ses immenses tiges en fin d'été si le vent les secoue. Arrachez tout l'hiver au fil des besoins, car les tubercules flétrissent en cave et s'adoucissent après le gel.
    sowing: Installez-le dans un coin qu'il pourra garder, car le moindre fragment oublié repousse.
    soil: Tout sauf un marécage; le sable donne des tubercules plus lisses et propres.
  de:
    name: Topinambur
    synonyms: [Erdbirne, Rosskartoffel]
    care: Die mannshohen Stängel im Spätsommer kürzen, wenn der Wind an ihnen rüttelt. Den Winter über nach Bedarf graben, denn die dünnschaligen Knollen schrumpeln im Haus und werden nach Frost süßer.
    sowing: In eine Ecke legen, die er behalten darf, denn jedes vergessene Stück treibt wieder aus.
    soil: Fast alles außer Sumpf; in Sand werden die Knollen glatter und sauberer.
  pt:
    name: Tupinambo
    synonyms: [Alcachofra-de-jerusalém, Girassol-batateiro]
    care: Encurte as hastes altíssimas no fim do verão se o vento as sacudir. Cave ao longo do inverno conforme precisar, porque os tubérculos murcham guardados e ficam mais doces após a geada.
    sowing: Plante num canto onde possa ficar para sempre, pois qualquer pedaço esquecido rebrota.
    soil: Quase qualquer um, menos brejo; na areia os tubérculos saem mais lisos e limpos.
  it:
    name: Topinambur
    synonyms: [Rapa tedesca, Ciapinabò]
    care: Accorcia gli altissimi fusti a fine estate se il vento li scuote. Scava per tutto l'inverno secondo il bisogno, perché i tuberi avvizziscono in casa e sono più dolci dopo il gelo.
    sowing: Piantalo in un angolo dove possa restare per sempre, dato che ogni frammento dimenticato ricaccia.
    soil: Quasi tutti tranne la palude; nella sabbia i tuberi escono più lisci e puliti.
  tr:
    name: Yer elması
    synonyms: []
    care: Rüzgâr sallıyorsa boylu sapları yaz sonunda kısaltın. Kış boyunca gerektikçe sökün; ince kabuklu yumrular evde buruşur, toprakta ise don yedikçe tatlanır.
    sowing: Yumruları temelli kalabilecekleri bir köşeye dikin, çünkü unutulan her parça yeniden sürer.
    soil: Bataklık dışında hemen her toprak; kumda yumrular daha düzgün ve temiz çıkar.
  ar:
    name: طرطوفة
    synonyms: [خرشوف القدس, تفاح الأرض, ألمازة, بطاطا قصبية]
    care: قصّر سيقانها الشاهقة آخر الصيف إن هزّتها الريح. اقلع منها طوال الشتاء بقدر الحاجة، فدرناتها الرقيقة القشرة تذبل في البيت وتحلو بعد الصقيع.
    sowing: ازرع الدرنات في ركن تبقى فيه دائمًا، فكل قطعة منسية تنبت من جديد.
    soil: تصلح لها كل أرض إلا المستنقع، وفي الرمل تخرج الدرنات أملس وأنظف.
