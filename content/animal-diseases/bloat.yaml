text:
  en:
    name: Bloat
    signs: The left flank swells tight as a drum, often after lush clover, lucerne or grain.
    vet: Call at once if the swelling grows, breathing is laboured or the animal goes down, as it can suffocate within an hour.
  es:
    name: Timpanismo
    signs: El flanco izquierdo se hincha como un tambor, a menudo tras comer trébol, alfalfa tierna o grano.
    vet: Llama de inmediato si la hinchazón crece, respira mal o cae, pues puede asfixiarse en una hora.
  fr:
    name: Météorisation
    signs: Le flanc gauche gonfle comme un tambour, souvent après du trèfle, de la jeune luzerne ou du grain.
    vet: Appelez aussitôt si le ventre enfle encore, si l’animal respire mal ou tombe, car il peut étouffer en une heure.
  de:
    name: Pansenblähung
    signs: Die linke Flanke treibt trommelartig auf, oft nach jungem Klee, Luzerne oder Getreide.
    vet: Bei zunehmender Blähung, Atemnot oder Festliegen sofort anrufen, denn das Tier kann binnen einer Stunde ersticken.
  pt:
    name: Timpanismo
    signs: O flanco esquerdo incha como um tambor, muitas vezes após trevo, alfafa nova ou grãos.
    vet: Chame já se o inchaço crescer, faltar ar ou o animal cair, pois ele pode sufocar em uma hora.
  it:
    name: Meteorismo
    signs: Il fianco sinistro si gonfia come un tamburo, spesso dopo trifoglio, medica giovane o cereali.
    vet: Chiama subito se il gonfiore cresce, il respiro è affannoso o l’animale cade, perché può soffocare in un’ora.
  tr:
    name: İşkembe şişmesi (timpani)
    signs: Çoğu kez taze üçgül, yonca veya tahıldan sonra sol böğür davul gibi şişer.
    vet: Şişlik artıyor, hayvan zor soluyor veya yatıyorsa hemen arayın; bir saatte boğulabilir.
  ar:
    name: النفاخ
    signs: تنتفخ الخاصرة اليسرى كالطبل، غالبًا بعد البرسيم الغض أو الفصة أو الحبوب.
    vet: اتصل فورًا إذا زاد الانتفاخ أو صعب التنفس أو سقط الحيوان، فقد يختنق خلال ساعة.
