kind: disease
text:
  en:
    name: Rust
    signs: Orange or brown pustules break through the leaves and leave powder on your fingers.
    remedy: Pick off early cases, widen the spacing and avoid excess nitrogen. Clear debris and self-sown plants that carry it to the next crop.
  es:
    name: Roya
    signs: Pústulas naranjas o pardas rompen la hoja y dejan polvo en los dedos.
    remedy: Quita los primeros focos, da más espacio y evita el exceso de nitrógeno. Elimina restos y plantas espontáneas que la pasan al siguiente cultivo.
  fr:
    name: Rouille
    signs: Des pustules orange ou brunes percent les feuilles et poudrent les doigts.
    remedy: Ôtez les premiers foyers, desserrez les rangs et évitez l’excès d’azote. Éliminez débris et repousses qui la transmettent à la culture suivante.
  de:
    name: Rost
    signs: Orange oder braune Pusteln brechen aus den Blättern und färben die Finger.
    remedy: Ersten Befall abpflücken, weiter stellen und nicht überdüngen. Erntereste und Durchwuchs beseitigen, die ihn zur nächsten Kultur tragen.
  pt:
    name: Ferrugem
    signs: Pústulas alaranjadas ou marrons rompem as folhas e deixam pó nos dedos.
    remedy: Tire os primeiros focos, aumente o espaçamento e evite excesso de nitrogênio. Elimine restos e plantas voluntárias que a levam à safra seguinte.
  it:
    name: Ruggine
    signs: Pustole arancioni o brune erompono dalle foglie e lasciano polvere sulle dita.
    remedy: Togli i primi focolai, allarga le distanze ed evita troppo azoto. Elimina residui e ricacci che la portano alla coltura successiva.
  tr:
    name: Pas
    signs: Yapraklarda parmağa toz bırakan turuncu veya kahverengi kabarcıklar patlar.
    remedy: İlk hasta yaprakları toplayın, aralığı açın, aşırı azottan kaçının. Pası sonraki ürüne taşıyan artıkları ve kendi gelen bitkileri yok edin.
  ar:
    name: الصدأ
    signs: تشق الأوراقَ بثرات برتقالية أو بنية تترك غبارًا على الأصابع.
    remedy: انزع أولى الإصابات ووسّع المسافات وتجنّب فرط الآزوت. أزل البقايا والنباتات التلقائية التي تنقله إلى المحصول التالي.
