kind: disease
text:
  en:
    name: Smut
    signs: Grains or whole ears turn to black dust, and maize swells into silvery galls.
    remedy: Bag and remove affected heads or galls before they burst. Rotate crops and sow certified or treated seed instead of saving your own.
  es:
    name: Carbón
    signs: Granos o espigas enteras se vuelven polvo negro, y el maíz forma agallas plateadas.
    remedy: Embolsa y retira espigas o agallas antes de que revienten. Rota y siembra semilla certificada o tratada en vez de la propia.
  fr:
    name: Charbon
    signs: Grains ou épis entiers tombent en poussière noire, et le maïs enfle en tumeurs argentées.
    remedy: Ensachez et retirez épis ou tumeurs avant qu’ils éclatent. Alternez les cultures et semez du certifié ou du traité plutôt que votre récolte.
  de:
    name: Getreidebrand
    signs: Körner oder ganze Ähren werden zu schwarzem Staub, Mais bildet silbrige Beulen.
    remedy: Kranke Ähren und Beulen vor dem Aufplatzen eintüten und entfernen. Fruchtfolge einhalten und zertifiziertes oder gebeiztes Saatgut statt Nachbau säen.
  pt:
    name: Carvão
    signs: Grãos ou espigas inteiras viram pó preto, e o milho forma galhas prateadas.
    remedy: Ensaque e retire espigas ou galhas antes que estourem. Faça rotação e use semente certificada ou tratada em vez da própria.
  it:
    name: Carbone
    signs: Chicchi o intere spighe diventano polvere nera, e il mais si gonfia in galle argentee.
    remedy: Insacchetta e togli spighe o galle prima che scoppino. Ruota e usa seme certificato o conciato invece del tuo.
  tr:
    name: Rastık
    signs: Taneler veya bütün başak kara toza döner; mısırda gümüşi urlar şişer.
    remedy: Hasta başak ve urları patlamadan poşetleyip çıkarın. Ekim nöbeti yapın, kendi tohumunuz yerine sertifikalı veya ilaçlanmış tohum ekin.
  ar:
    name: التفحم
    signs: تتحول الحبوب أو السنابل كلها إلى غبار أسود، وتنتفخ في الذرة أورام فضية.
    remedy: كيّس السنابل أو الأورام وأزلها قبل انفجارها. ناوب المحاصيل وازرع بذورًا معتمدة أو معاملة بدل بذورك.
